import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { handleError, handleNotFound } from './errors.js';
import { logSerializers } from './logSerializers.js';
import { cleanupPlugin } from './plugins/cleanup.js';
import { databasePlugin } from './plugins/database.js';
import { routes } from './routes/index.js';
import { ajvOptions } from './schemas/ajvOptions.js';

/**
 * @param {object} options
 * @param {object} options.config Settings, as returned by loadConfig.
 * @param {{ sendSignInCode(message: { email: string, code: string }): Promise<void> }} options.mailer
 * @param {{ write(line: string): void }} [options.logStream] Defaults to stdout.
 */
export function buildApp({ config, mailer, logStream }) {
  const app = Fastify({
    ajv: ajvOptions,
    bodyLimit: 1024,
    logger: { level: config.LOG_LEVEL, serializers: logSerializers, stream: logStream },
    requestTimeout: 30_000,
    trustProxy: config.TRUST_PROXY,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  // Records are validated on write. Fastify's serializer would validate each one again on every
  // read to select its oneOf branch.
  app.setSerializerCompiler(() => JSON.stringify);

  app.register(helmet);
  if (config.CORS_ORIGIN) {
    app.register(cors, {
      origin: config.CORS_ORIGIN.split(',').map((origin) => origin.trim()),
      methods: ['GET', 'POST', 'DELETE'],
    });
  }
  // The first sync of a 10-year diary takes about 60 requests.
  app.register(rateLimit, { max: 600, timeWindow: '1 minute' });
  app.register(databasePlugin, { databaseUrl: config.DATABASE_URL });
  app.register(cleanupPlugin);
  app.register(routes, { mailer, signInCodeSecret: config.SIGN_IN_CODE_SECRET });

  return app;
}
