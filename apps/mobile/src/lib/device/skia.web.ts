import type { SkiaModule } from './skia';

/** Skia's module reads CanvasKit as it loads, so the 8 MB wasm, which we serve, must come first. */
export async function loadSkia(): Promise<SkiaModule> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return import('@shopify/react-native-skia/lib/module/skia');
}
