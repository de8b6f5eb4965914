// Installs the runtime that loads the dynamic import below.
import 'expo';
import '@expo/metro-runtime';
import './preview.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** A wider window shows the app in a phone-sized frame, so that window dimensions and modals match a phone's. */
const MAX_PHONE_WIDTH = 500;

async function startPreview(): Promise<void> {
  // Skia reads CanvasKit when it is first imported, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { renderApp } = await import('./render-app.ts');
  renderApp();
}

if (window.innerWidth > MAX_PHONE_WIDTH) {
  document.body.className = 'desktop';
  document.body.replaceChildren(
    Object.assign(document.createElement('iframe'), { src: window.location.href, title: 'Phone' }),
  );
} else {
  void startPreview();
}
