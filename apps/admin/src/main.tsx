import './configure-zod.ts';
import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './ui/global.css';
import { setNonce } from 'get-nonce';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App.tsx';
import { initializeI18n } from './i18n/language.ts';

const styleNonce = document.querySelector<HTMLElement>('meta[name=style-nonce]')?.nonce ?? '';
// The scroll lock of a dialog reads its nonce from this package.
setNonce(styleNonce);
await initializeI18n();

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <App styleNonce={styleNonce} />
  </StrictMode>,
);
