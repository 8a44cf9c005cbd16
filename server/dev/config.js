import { fileURLToPath } from 'node:url';
import envSchema from 'env-schema';

/** Reads the environment, then server/.env, then the development defaults. */
export function loadDevConfig() {
  return envSchema({
    dotenv: { path: fileURLToPath(new URL('../.env', import.meta.url)) },
    schema: {
      type: 'object',
      properties: {
        DATABASE_URL: { type: 'string', default: 'postgres://morrow:morrow@127.0.0.1:5432/morrow' },
        PORT: { type: 'integer', default: 3000 },
        // All interfaces, so that a phone on the LAN can connect.
        HOST: { type: 'string', default: '0.0.0.0' },
        CORS_ORIGIN: { type: 'string', default: 'http://localhost:8082,http://127.0.0.1:8082' },
        LOG_LEVEL: { type: 'string', default: 'warn' },
      },
    },
  });
}
