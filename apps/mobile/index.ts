import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createApiServices } from './src/api/api-services.ts';
import { App } from './src/App.tsx';
import { createExpoServices } from './src/device/expo/create-expo-services.ts';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services = { ...createExpoServices(), ...createApiServices(apiUrl) };
registerRootComponent(() => createElement(App, { services }));
