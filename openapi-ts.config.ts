import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // The drift check generates into a temporary directory and compares.
  output: process.env.API_OUTPUT_DIRECTORY ?? 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    '@hey-api/sdk',
  ],
});
