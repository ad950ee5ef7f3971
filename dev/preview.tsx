import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

async function startPreview(): Promise<void> {
  // Skia reads CanvasKit when it is imported, so the app is imported afterward.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { createPreviewRoot } = await import('./preview/createPreviewRoot');
  registerRootComponent(await createPreviewRoot());
}

void startPreview();
