import { HttpError } from '../errors.js';
import { describeError } from '../schemas/messages.js';

const healthSchema = {
  operationId: 'getHealth',
  summary: 'Check the database connection',
  response: {
    200: { description: 'Database is reachable', $ref: 'HealthResponse#' },
    503: describeError('Database is unreachable'),
  },
};

export async function healthRoutes(app) {
  app.get('/health', { schema: healthSchema }, async () => {
    try {
      await app.pool.query('SELECT 1');
    } catch (cause) {
      throw new HttpError(503, 'Database is unreachable', { cause });
    }
    return { status: 'ok' };
  });
}
