import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  build: {
    // The content security policy allows no inline font.
    assetsInlineLimit: 0,
    // One cached bundle, so an open tab never requests a chunk that a deployment has removed.
    chunkSizeWarningLimit: 1500,
    // The libraries' "use client" directives have no meaning without server rendering.
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
});
