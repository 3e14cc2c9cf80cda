import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { saveDeviceState } from './device';
import { installTextInputState } from './textInputState';
import { applyTextScale, installTextScale } from './textScale';

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/serviceWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller === null) {
    await new Promise(resolve => {
      serviceWorker.addEventListener('controllerchange', resolve);
      registration.active?.postMessage('claim');
    });
  }
}

async function fetchApiUrl(): Promise<string> {
  const response = await fetch('/api-url');
  return response.text();
}

async function startPreview(): Promise<void> {
  window.setDeviceState = changes => {
    saveDeviceState(changes);
    applyTextScale();
  };
  installTextScale();
  installTextInputState();
  const adapters = createPreviewAdapters();
  const [apiUrl] = await Promise.all([
    fetchApiUrl(),
    startServiceWorker(),
    // A phone has its fonts before the first layout.
    document.fonts.load('1em RobotoCondensed-Bold'),
    document.fonts.load('1em MaterialDesignIcons'),
  ]);
  registerRootComponent(() => <App apiUrl={apiUrl} adapters={adapters} />);
}

void startPreview();
