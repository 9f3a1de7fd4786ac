import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

import { PhoneFrame } from './PhoneFrame';
import { previewOptions } from './previewOptions';

const DESKTOP_MEDIA_QUERY = '(min-width: 900px) and (pointer: fine)';

async function startPreview(): Promise<void> {
  if (previewOptions.isFrameAllowed && window.matchMedia(DESKTOP_MEDIA_QUERY).matches) {
    registerRootComponent(PhoneFrame);
    return;
  }
  // Skia reads the global CanvasKit when it is first imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { startApp } = await import('./startApp');
  await startApp();
}

void startPreview();
