import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  buildAchievement,
  buildMedication,
  buildMedicationDose,
  buildNightRecord,
  buildNightRecords,
  buildProfile,
} from './helpers/records.js';
import { countStatusCodes, setUpTestApp } from './helpers/testApp.js';

describe('POST /sync', () => {
  const server = setUpTestApp();
  let token;

  beforeEach(async () => {
    ({ token } = await server.signIn());
  });

  const syncChanges = async (changes, since) =>
    (await server.syncChanges(token, changes, since)).json();

  it('returns a null serverTime for an empty account', async () => {
    assert.deepEqual(await syncChanges([]), { changes: [], serverTime: null, hasMore: false });
  });

  it('returns pushed records of every type unchanged and in order', async () => {
    const records = [
      buildMedicationDose(),
      buildNightRecord({ outcome: 'wet', wetEpisodes: 2, wetPatchSize: 'small', fluidsMl: 0 }),
      buildProfile(),
      buildMedication(),
      buildAchievement(),
    ];

    assert.deepEqual((await syncChanges(records)).changes, records);
  });

  it('preserves quotes, backslashes, NUL and lone surrogates in text', async () => {
    const note = `'"{a,b}\\ NULL\r\n\0\ud83d`;

    const { changes } = await syncChanges([buildNightRecord({ note })]);

    assert.equal(changes[0].note, note);
  });

  it('returns only records stored after since', async () => {
    const { serverTime } = await syncChanges([buildNightRecord()]);
    const record = buildNightRecord({ updatedAt: '2020-01-01T00:00:00.000Z' });

    assert.deepEqual((await syncChanges([record], serverTime)).changes, [record]);
  });

  it('returns since as serverTime when nothing is new', async () => {
    const { serverTime } = await syncChanges([buildNightRecord()]);

    assert.deepEqual(await syncChanges([], serverTime), {
      changes: [],
      serverTime,
      hasMore: false,
    });
  });

  for (const [description, updatedAt, expectedNote] of [
    ['stores a change with a later updatedAt', '2027-01-11T07:30:00.001Z', 'edited'],
    ['ignores a change with the same updatedAt', '2027-01-11T07:30:00.000Z', 'original'],
    ['ignores a change with an earlier updatedAt', '2027-01-11T07:29:59.999Z', 'original'],
  ]) {
    it(description, async () => {
      const record = buildNightRecord({ note: 'original', updatedAt: '2027-01-11T07:30:00.000Z' });
      await syncChanges([record]);

      const { changes } = await syncChanges([{ ...record, note: 'edited', updatedAt }]);

      assert.deepEqual(
        changes.map(({ note }) => note),
        [expectedNote],
      );
    });
  }

  it('returns the same response when a push is repeated', async () => {
    const records = buildNightRecords(3);
    const firstResponse = await syncChanges(records);

    assert.deepEqual(await syncChanges(records), firstResponse);
  });

  it('delivers a tombstone to a device that has the record', async () => {
    const record = buildNightRecord();
    const { serverTime } = await syncChanges([record]);
    const tombstone = { ...record, deleted: true, updatedAt: '2027-01-12T00:00:00.000Z' };
    await syncChanges([tombstone]);

    assert.deepEqual(await server.pullChanges(token, serverTime), [tombstone]);
  });

  it('reports no further page for exactly 200 records', async () => {
    assert.equal((await syncChanges(buildNightRecords(200))).hasMore, false);
  });

  it('splits 201 records into pages of 200 and 1', async () => {
    const records = buildNightRecords(201);
    await syncChanges(records.slice(0, 200));

    const firstPage = await syncChanges(records.slice(200));
    const secondPage = await syncChanges([], firstPage.serverTime);

    assert.deepEqual([firstPage.changes.length, firstPage.hasMore], [200, true]);
    assert.deepEqual([secondPage.changes, secondPage.hasMore], [[records[200]], false]);
  });

  it('delivers new records after the database clock moves backwards', async () => {
    await syncChanges([buildNightRecord()]);
    await server.database.queryRows("UPDATE records SET server_time = now() + interval '1 day'");
    const { serverTime } = await syncChanges([]);
    const record = buildNightRecord();

    assert.deepEqual((await syncChanges([record], serverTime)).changes, [record]);
  });

  it('keeps the latest of concurrent edits of one record', async () => {
    const record = buildNightRecord();

    await countStatusCodes(10, (index) =>
      server.syncChanges(token, [{ ...record, updatedAt: `2027-01-12T00:00:00.00${9 - index}Z` }]),
    );

    const [storedRecord] = await server.pullChanges(token);
    assert.equal(storedRecord.updatedAt, '2027-01-12T00:00:00.009Z');
  });

  it('delivers each record once to a reader while two instances write concurrently', async () => {
    const writers = [server.createInstance(), server.createInstance()];
    let isWriting = true;
    const writes = countStatusCodes(60, (index) =>
      writers[index % 2].syncChanges(token, buildNightRecords(5)),
    ).finally(() => (isWriting = false));

    const receivedIds = [];
    let page = { serverTime: null };
    let wasWriting;
    do {
      wasWriting = isWriting;
      page = await syncChanges([], page.serverTime);
      receivedIds.push(...page.changes.map(({ id }) => id));
    } while (wasWriting || page.hasMore);

    assert.deepEqual(await writes, { 200: 60 });
    assert.equal(receivedIds.length, 300);
    assert.equal(new Set(receivedIds).size, 300);
  });

  it('allows 600 requests a minute per client address, counting unauthenticated ones', async () => {
    const counts = await countStatusCodes(601, () => server.syncChanges(undefined));

    assert.deepEqual(counts, { 401: 600, 429: 1 });
  });
});
