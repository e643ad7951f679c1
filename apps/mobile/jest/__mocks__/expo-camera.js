import { Component } from 'react';
import { View } from 'react-native';

/** What a test sets: the permission, the answer to the prompt, and what the lens sees. */
export const lens = { status: 'granted', answer: 'granted', starts: true, picture: undefined };

const permission = async () => ({ status: lens.status, granted: lens.status === 'granted' });

export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: () => {
    if (lens.status === 'undetermined') lens.status = lens.answer;
    return permission();
  },
};

export class CameraView extends Component {
  componentDidMount() {
    if (lens.starts) this.props.onCameraReady();
    else this.props.onMountError({ message: 'Camera could not be started' });
  }

  /** An upright 3:4 photo in memory, with `lens.picture` in the middle. */
  async takePictureAsync({ pictureRef }) {
    if (!pictureRef) throw new Error('This stand-in writes no files.');
    return { width: 3024, height: 4032, picture: lens.picture, release: jest.fn() };
  }

  render() {
    return <View testID="camera" />;
  }
}
