import type * as SkiaDrawing from '@shopify/react-native-skia/lib/module/skia';

export type SkiaModule = typeof SkiaDrawing;

/**
 * The only way in to Skia, so that no screen waits for it. Elsewhere, import only its types.
 * The package's main entry calls Reanimated as it loads, and crashes a phone app that has none.
 */
export async function loadSkia(): Promise<SkiaModule> {
  await import('@shopify/react-native-skia/lib/module/skia/NativeSetup');
  return import('@shopify/react-native-skia/lib/module/skia');
}
