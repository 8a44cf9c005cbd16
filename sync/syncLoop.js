import { getSessionId } from '@/db/account';
import { mergeRemoteRecords, reconcileDiaries } from '@/db/recordMerges';
import { getSetting, setSetting } from '@/db/settings';
import { listPendingChanges } from '@/db/syncStates';
import { expireSession, getSession } from './session';

const BATCH_SIZE = 200;
// Ten years of one diary take about 60 requests; the server allows 600 a minute.
const MAX_REQUEST_COUNT = 300;

async function buildRequest(connection, excludedIds) {
  return {
    since: await getSetting(connection, 'since'),
    changes: await listPendingChanges(connection, { limit: BATCH_SIZE, excludedIds }),
  };
}

async function applyResponse(connection, { changes, serverTime }) {
  for (const recordType of new Set(changes.map(({ type }) => type))) {
    const records = changes.filter(({ type }) => type === recordType);
    await mergeRemoteRecords(connection, recordType, records);
  }
  await setSetting(connection, 'since', serverTime);
}

/** Call after the last page. Resolves to whether nothing is left to send. */
async function completeSync(connection, excludedIds, now) {
  const hasPendingChanges = async () =>
    (await listPendingChanges(connection, { limit: 1, excludedIds })).length > 0;

  if (await hasPendingChanges()) return false;
  await reconcileDiaries(connection, now);
  if (await hasPendingChanges()) return false;
  await setSetting(connection, 'lastBackupAt', now.toISOString());
  return true;
}

/** Resolves to `null` when the server refused one record, whose id is added to `excludedIds`. */
async function sendRequest(services, session, request, excludedIds) {
  try {
    return await services.api.syncChanges(session.token, request);
  } catch (error) {
    if (error.status === 401) await expireSession(services, session.id);
    if (error.status !== 400 || !error.recordId) throw error;
    excludedIds.push(error.recordId);
    return null;
  }
}

async function runSync(services, { getNow, onRecordsReceived }) {
  const session = await getSession(services);
  if (!session) return;
  const excludedIds = [];

  /** Resolves to `null`, without running `task`, once the session has ended or been replaced. */
  const runInSession = (task) =>
    services.database.write(async (connection) =>
      (await getSessionId(connection)) === session.id ? task(connection) : null,
    );

  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount += 1) {
    const request = await runInSession((connection) => buildRequest(connection, excludedIds));
    if (!request) return;
    const response = await sendRequest(services, session, request, excludedIds);
    if (!response) continue;

    const isComplete = await runInSession(async (connection) => {
      await applyResponse(connection, response);
      return !response.hasMore && completeSync(connection, excludedIds, getNow());
    });
    if (response.changes.length > 0) onRecordsReceived();
    if (isComplete) return;
  }
  throw new Error(`Sync is incomplete after MAX_REQUEST_COUNT (${MAX_REQUEST_COUNT}) requests`);
}

/**
 * Returns the function that syncs. One run is active at a time; the calls made during it share
 * one further run, so each call covers the records that were saved before it.
 *
 * @param {import('./session').SyncServices} services
 * @param {{ getNow: () => Date, onRecordsReceived: () => void }} options
 * @returns {() => Promise<void>}
 */
export function createSyncRunner(services, options) {
  let previousRun = Promise.resolve();
  let queuedRun = null;

  return function syncRecords() {
    if (!queuedRun) {
      queuedRun = previousRun.then(() => {
        queuedRun = null;
        return runSync(services, options);
      });
      // The callers receive the rejection through `queuedRun`; the chain only needs to continue.
      previousRun = queuedRun.catch(() => {});
    }
    return queuedRun;
  };
}
