import {
  bearerSecurity,
  createUnauthorizedError,
  requireSession,
  unauthorizedResponse,
} from '../authentication.js';
import { lockAccount } from '../db/accounts.js';
import { getChangesSince, saveChanges } from '../db/records.js';
import { runTransaction } from '../db/transaction.js';
import { HttpError } from '../errors.js';
import { describeError } from '../schemas/messages.js';

// 200 notes of 500 code points take 1.2 MB when each is escaped as a surrogate pair.
const BODY_LIMIT_BYTES = 2 * 1024 * 1024;

const syncSchema = {
  operationId: 'syncChanges',
  summary: 'Store newer changes and return the records stored after `since`',
  security: bearerSecurity,
  body: { $ref: 'SyncRequest#' },
  response: {
    200: { description: 'One page of records, oldest first', $ref: 'SyncResponse#' },
    400: describeError('Invalid body; nothing was stored'),
    401: unauthorizedResponse,
    413: describeError('Body exceeds 2 MiB'),
    429: describeError('Rate limit of the client address reached'),
  },
};

/** Names the invalid change, so that the app can skip it and back up the others. */
function assertValidSchema({ validationError, body }) {
  if (!validationError) return;
  const changeIndex = validationError.validation[0].instancePath.match(/^\/changes\/(\d+)/)?.[1];
  const id = changeIndex && body.changes[changeIndex]?.id;
  const recordId = typeof id === 'string' ? id : undefined;
  throw new HttpError(400, validationError.message, { recordId });
}

function assertUniqueIds(changes) {
  const seenIds = new Set();
  for (const { id } of changes) {
    if (seenIds.has(id)) {
      throw new HttpError(400, `body/changes must not repeat id ${id}`, { recordId: id });
    }
    seenIds.add(id);
  }
}

export async function syncRoutes(app) {
  async function syncChanges(request) {
    assertValidSchema(request);
    const { since, changes } = request.body;
    assertUniqueIds(changes);

    const { accountId } = request.session;
    return runTransaction(app.pool, async (client) => {
      // Another device can delete the account after requireSession has run.
      if (!(await lockAccount(client, accountId))) throw createUnauthorizedError();
      await saveChanges(client, accountId, changes);
      return getChangesSince(client, accountId, since);
    });
  }

  app.post(
    '/sync',
    {
      schema: syncSchema,
      attachValidation: true,
      bodyLimit: BODY_LIMIT_BYTES,
      preParsing: requireSession,
    },
    syncChanges,
  );
}
