import { createApiServices } from '@wallet/mobile/src/api/api-services.ts';
import { App } from '@wallet/mobile/src/App.tsx';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createBrowserServices } from './services/create-browser-services.ts';
import { emulateTextSizing } from './text-sizing.ts';

/** Renders the app. The query parameter `api` overrides the API's address. */
export function renderApp(): void {
  const parameters = new URLSearchParams(window.location.search);
  const apiUrl = parameters.get('api') ?? String(process.env.EXPO_PUBLIC_API_URL);
  const services = { ...createBrowserServices(), ...createApiServices(apiUrl) };
  emulateTextSizing();
  registerRootComponent(() => createElement(App, { services }));
}
