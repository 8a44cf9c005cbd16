import { bearerSecurity, requireSession, unauthorizedResponse } from '../authentication.js';
import { deleteAccount } from '../db/accounts.js';
import { deleteSession } from '../db/sessions.js';
import { describeEmptyResponse } from '../schemas/messages.js';

const signOutSchema = {
  operationId: 'deleteSession',
  summary: 'Revoke the bearer token',
  security: bearerSecurity,
  response: { 204: describeEmptyResponse('Session deleted'), 401: unauthorizedResponse },
};

const deleteAccountSchema = {
  operationId: 'deleteAccountData',
  summary: 'Delete the account with its email, records and sessions',
  security: bearerSecurity,
  response: { 204: describeEmptyResponse('Account deleted'), 401: unauthorizedResponse },
};

export async function accountRoutes(app) {
  app.addHook('preParsing', requireSession);

  app.delete('/auth/session', { schema: signOutSchema }, async (request, reply) => {
    await deleteSession(app.pool, request.session.token);
    return reply.code(204).send();
  });

  // Operators replay these entries after a database restore, so no LOG_LEVEL may suppress them.
  const deletionLog = app.log.child({}, { level: 'info' });

  app.delete('/account/data', { schema: deleteAccountSchema }, async (request, reply) => {
    const { accountId } = request.session;
    await deleteAccount(app.pool, accountId);
    deletionLog.info({ accountId }, 'Account deleted');
    return reply.code(204).send();
  });
}
