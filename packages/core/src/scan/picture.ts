/** A square picture of what the camera's preview showed, as rows of red, green, blue and alpha. */
export interface Picture {
  size: number;
  pixels: ArrayLike<number>;
}

/** Enough for 24 pixels across a sticker, and few enough to search without a JIT. */
export const PICTURE_PIXELS = 96;
/** The share of the preview's width that the guide grid covers. */
export const GUIDE_SHARE = 0.72;

/**
 * The part of a photo that a square preview shows. The guide is centred in it, so neither a
 * mirrored preview nor a quarter turn between screen and sensor moves the guide in the photo.
 */
export function previewedSquare(photo: { width: number; height: number }): {
  originX: number;
  originY: number;
  width: number;
  height: number;
} {
  const side = Math.floor(Math.min(photo.width, photo.height));
  return {
    originX: Math.floor((photo.width - side) / 2),
    originY: Math.floor((photo.height - side) / 2),
    width: side,
    height: side,
  };
}
