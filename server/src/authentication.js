import { resumeSession } from './db/sessions.js';
import { HttpError } from './errors.js';
import { describeError } from './schemas/messages.js';

const UNAUTHORIZED_MESSAGE = 'Bearer token is missing, unknown or expired';

export const bearerSecurity = [{ bearerAuth: [] }];

export const unauthorizedResponse = describeError(UNAUTHORIZED_MESSAGE);

export function createUnauthorizedError() {
  return new HttpError(401, UNAUTHORIZED_MESSAGE);
}

/**
 * Sets request.session to { token, accountId }. Used as a preParsing hook, which runs after the
 * rate limit and before the body is read.
 */
export async function requireSession(request) {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const accountId = token && (await resumeSession(request.server.pool, token));
  if (!accountId) throw createUnauthorizedError();
  request.session = { token, accountId };
}
