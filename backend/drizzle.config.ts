// `npm run migration -w backend` compares the schema with the last migration and writes the next one.
import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/db/schema',
  out: './migrations',
  casing: 'snake_case',
});
