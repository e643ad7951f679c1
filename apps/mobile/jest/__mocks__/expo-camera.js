import { Component } from 'react';
import { Platform, View } from 'react-native';

/** What a test sets: the permission, the answer to the prompt, and what the lens sees. */
export const lens = {
  status: 'granted',
  /** Android's word for a refusal that isn't final. "Only this time" ends as such a refusal. */
  canAskAgain: false,
  answer: 'granted',
  /** 'late' leaves the start to `views`. */
  starts: true,
  picture: undefined,
};

/** Every preview that has been mounted, and the size of every photo. */
export const views = [];
export const photoSizes = [];

/** iOS refuses any other numbers, and with no size both systems use the whole sensor. */
const PRESETS = ['3840x2160', '1920x1080', '1280x720', '640x480', '352x288'];
const SENSOR = '4032x3024';

const canAsk = () => lens.status !== 'denied' || (Platform.OS === 'android' && lens.canAskAgain);
const permission = async () => ({
  status: lens.status,
  granted: lens.status === 'granted',
  canAskAgain: canAsk(),
});

export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: () => {
    if (lens.status !== 'granted' && canAsk()) lens.status = lens.answer;
    return permission();
  },
};

export class CameraView extends Component {
  componentDidMount() {
    views.push(this);
    if (!lens.starts) this.props.onMountError({ message: 'Camera could not be started' });
    else if (lens.starts !== 'late') this.start();
  }

  start() {
    this.started = true;
    this.props.onCameraReady();
  }

  /** An upright photo in memory, with `lens.picture` in the middle. */
  async takePictureAsync({ pictureRef }) {
    if (!pictureRef) throw new Error('This stand-in writes no files.');
    if (!this.started) throw new Error('Camera is not ready yet.');
    const size = PRESETS.includes(this.props.pictureSize) ? this.props.pictureSize : SENSOR;
    const [height, width] = size.split('x').map(Number);
    photoSizes.push(width * height);
    return { width, height, picture: lens.picture, release: jest.fn() };
  }

  render() {
    return <View testID="camera" />;
  }
}
