import { File, Paths } from 'expo-file-system';
import { loadSkia } from '../../src/lib/device/skia';

export const SaveFormat = { PNG: 'png' };

/** Every file that has been saved, for a test to look for afterwards. */
export const savedFiles = [];

async function encoded({ size, pixels }) {
  const { AlphaType, ColorType, Skia } = await loadSkia();
  const info = {
    width: size,
    height: size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), size * 4).encodeToBytes();
}

/** Takes the camera stand-in's photo. It gives the picture only if the edits would have led to it. */
export const ImageManipulator = {
  manipulate({ width, height, picture }) {
    const edits = {};
    const saveAsync = async () => {
      const { originX, originY, ...cropped } = edits.crop;
      const centred =
        2 * originX + cropped.width === width && 2 * originY + cropped.height === height;
      const usable = centred && edits.size.width === picture?.size;
      const file = new File(Paths.cache, `photo-${savedFiles.length}.png`);
      file.write(usable ? await encoded(picture) : new Uint8Array(8));
      savedFiles.push(file);
      return { uri: file.uri };
    };
    return {
      crop: (rectangle) => (edits.crop = rectangle),
      resize: (size) => (edits.size = size),
      renderAsync: async () => ({ saveAsync, release: jest.fn() }),
      release: jest.fn(),
    };
  },
};
