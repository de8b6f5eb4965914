import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createApiServices } from './src/api/api-services.ts';
import { App } from './src/App.tsx';
import { createExpoServices } from './src/device/expo/create-expo-services.ts';

const services = { ...createExpoServices(), ...createApiServices(String(process.env.EXPO_PUBLIC_API_URL ?? '')) };
registerRootComponent(() => createElement(App, { services }));
