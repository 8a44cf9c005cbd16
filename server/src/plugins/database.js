import fastifyPlugin from 'fastify-plugin';
import pg from 'pg';

const DATABASE_TIMEOUT_MS = 5000;

/** Decorates the instance with `pool`, a pg.Pool that connects on first use. */
export const databasePlugin = fastifyPlugin(async (app, { databaseUrl }) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool emits it for idle clients;
  // a checked-out client emits its own.
  const logConnectionError = (err) => app.log.error({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (error, client) => client.off('error', logConnectionError));

  app.decorate('pool', pool);
  app.addHook('onClose', () => pool.end());
});
