import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Jest runs the app's `.test.tsx` files under the iOS and Android presets. Everything else runs here.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    include: ['{core,backend,mobile,scripts}/**/*.test.ts'],
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
