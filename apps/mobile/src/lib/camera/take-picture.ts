import { PICTURE_PIXELS, previewedSquare, type Picture } from '@cube-timer/core/scan';
import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { View } from 'react-native';
import { loadSkia } from '../device/skia';

/** Android blends only neighbouring pixels as it shrinks, so one big step would keep all the noise. */
const SHRINK_STEPS = [4, 2, 1].map((times) => times * PICTURE_PIXELS);

/** Resolves with the address of a small PNG. The photo itself is only ever in memory, and upright. */
async function saveThumbnail(camera: CameraView): Promise<string> {
  const photo = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  const held: { release: () => void }[] = [photo];
  try {
    const edits = ImageManipulator.manipulate(photo);
    held.push(edits);
    edits.crop(previewedSquare(photo));
    for (const size of SHRINK_STEPS) edits.resize({ width: size, height: size });
    const thumbnail = await edits.renderAsync();
    held.push(thumbnail);
    return (await thumbnail.saveAsync({ format: SaveFormat.PNG })).uri;
  } finally {
    for (const native of held) native.release();
  }
}

async function decoded(png: Uint8Array): Promise<Picture> {
  const { AlphaType, ColorType, Skia } = await loadSkia();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  const pixels = image?.readPixels(0, 0, {
    width: PICTURE_PIXELS,
    height: PICTURE_PIXELS,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  if (!pixels) throw new Error('The photo could not be read.');
  return { size: PICTURE_PIXELS, pixels };
}

/** What the square preview shows now. No file is left behind, whether or not it could be read. */
export async function takePicture(camera: CameraView, _frame: View | null): Promise<Picture> {
  const file = new File(await saveThumbnail(camera));
  try {
    return await decoded(await file.bytes());
  } finally {
    file.delete();
  }
}
