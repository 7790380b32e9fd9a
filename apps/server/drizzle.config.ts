/** Tells `npm run migration` where the tables are and where migrations go. */
import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './src/*/tables.ts',
  out: './migrations',
});
