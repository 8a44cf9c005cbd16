import { randomUUID } from 'node:crypto';
import { RECORD_SCHEMAS } from '@/schemas/records';

const PAGE_SIZE = 200;
const MAX_SEND_COUNT = 10;
const MAX_ATTEMPT_COUNT = 10;
const CODE_LIFETIME_MS = 10 * 60_000;

const createResponse = (status, data = '') => ({ status, data });
const createErrorResponse = (status, message, details) =>
  createResponse(status, { message, ...details });

/** The backup server's routes over in-memory state. The contract suite holds them to the real ones. */
export function createFakeRoutes() {
  const accountsByEmail = new Map();
  const accountsByToken = new Map();
  const codesByEmail = new Map();
  let issuedCodeCount = 0;
  let latestServerTime = 0;

  const listRows = (account) => [...(account?.rowsById.values() ?? [])];

  function requestCode({ body: { email } }) {
    const entry = codesByEmail.get(email) ?? { sendCount: 0, attemptCount: 0 };
    if (entry.sendCount === MAX_SEND_COUNT)
      return createErrorResponse(429, 'Too many codes requested');
    issuedCodeCount += 1;
    codesByEmail.set(email, {
      ...entry,
      sendCount: entry.sendCount + 1,
      code: String(123455 + issuedCodeCount),
      expiresAt: Date.now() + CODE_LIFETIME_MS,
    });
    return createResponse(204);
  }

  function verifyCode({ body: { email, code } }) {
    const entry = codesByEmail.get(email) ?? { attemptCount: 0 };
    entry.attemptCount += 1;
    if (entry.attemptCount > MAX_ATTEMPT_COUNT)
      return createErrorResponse(429, 'Too many attempts');
    if (entry.code !== code || entry.expiresAt <= Date.now())
      return createErrorResponse(400, 'Invalid code');
    entry.expiresAt = 0;

    const account = accountsByEmail.get(email) ?? { id: randomUUID(), email, rowsById: new Map() };
    const token = randomUUID();
    accountsByEmail.set(email, account);
    accountsByToken.set(token, account);
    const profiles = listRows(account)
      .map(({ change }) => change)
      .filter(({ type, deleted }) => type === 'profile' && !deleted);
    return createResponse(200, { token, accountId: account.id, profiles });
  }

  function syncChanges({ account, body: { since, changes } }) {
    if (changes.length > PAGE_SIZE) return createErrorResponse(400, 'Too many changes');
    const invalidChange = changes.find(
      (change) => 'syncState' in change || !RECORD_SCHEMAS[change.type].safeParse(change).success,
    );
    if (invalidChange)
      return createErrorResponse(400, 'Invalid change', { recordId: invalidChange.id });

    for (const change of changes) {
      if (account.rowsById.get(change.id)?.change.updatedAt >= change.updatedAt) continue;
      latestServerTime += 1;
      // Deleting first keeps the Map in serverTime order.
      account.rowsById.delete(change.id);
      account.rowsById.set(change.id, {
        change,
        serverTime: new Date(latestServerTime).toISOString(),
      });
    }
    const rows = listRows(account).filter(({ serverTime }) => since === null || serverTime > since);
    const page = rows.slice(0, PAGE_SIZE);
    return createResponse(200, {
      changes: page.map(({ change }) => change),
      serverTime: page.at(-1)?.serverTime ?? since,
      hasMore: rows.length > PAGE_SIZE,
    });
  }

  function deleteSession({ token }) {
    accountsByToken.delete(token);
    return createResponse(204);
  }

  function deleteAccountData({ account }) {
    accountsByEmail.delete(account.email);
    for (const [token, { id }] of accountsByToken) {
      if (id === account.id) accountsByToken.delete(token);
    }
    return createResponse(204);
  }

  const requireSession = (handler) => (request) => {
    const account = accountsByToken.get(request.token);
    return account ? handler({ ...request, account }) : createErrorResponse(401, 'Invalid token');
  };

  return {
    handlers: {
      'POST /auth/request': requestCode,
      'POST /auth/verify': verifyCode,
      'POST /sync': requireSession(syncChanges),
      'DELETE /auth/session': requireSession(deleteSession),
      'DELETE /account/data': requireSession(deleteAccountData),
    },
    getLatestCode: (email) => codesByEmail.get(email).code,
    listRecords: (email) => listRows(accountsByEmail.get(email)).map(({ change }) => change),
    expireSessions: () => accountsByToken.clear(),
  };
}
