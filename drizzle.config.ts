import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './app/Database/schema.ts',
  out: './app/Database/migrations',
});
