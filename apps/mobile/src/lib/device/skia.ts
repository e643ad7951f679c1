import type * as SkiaPackage from '@shopify/react-native-skia';

export type SkiaModule = typeof SkiaPackage;

/** The only way in to Skia, so that no screen waits for it. Elsewhere, import only its types. */
export function loadSkia(): Promise<SkiaModule> {
  return import('@shopify/react-native-skia');
}
