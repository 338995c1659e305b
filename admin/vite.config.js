import process from 'node:process';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const serverUrl = process.env.SERVER_URL || 'http://127.0.0.1:3000';

export default defineConfig({
  plugins: [react()],
  clearScreen: false,
  build: {
    rolldownOptions: {
      output: {
        // React changes less often than the pages, so its chunk stays cached.
        // react-dom/server is excluded, because only Billing uses it.
        codeSplitting: {
          groups: [
            {
              name: 'react',
              test: /node_modules[\\/]react(-dom|-router)?[\\/](?!.*server)/,
            },
          ],
        },
      },
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    // The server's CSRF check compares Origin with Host, so Host stays unchanged.
    proxy: { '/api': { target: serverUrl, changeOrigin: false } },
  },
});
