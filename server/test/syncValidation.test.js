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
import { setUpTestApp } from './helpers/testApp.js';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const EPOCH = '1970-01-01T00:00:00.000Z';

const VALID_RECORDS = {
  'a nickname of 20 composite emoji': buildProfile({ nickname: FAMILY_EMOJI.repeat(20) }),
  'a note of 500 astral code points': buildNightRecord({ note: '🌙'.repeat(500) }),
  'a leap day': buildNightRecord({ nightDate: '2028-02-29' }),
  'an empty doseText': buildMedication({ doseText: '' }),
  'a tombstone with neutral values': buildProfile({
    deleted: true,
    nickname: 'Deleted',
    treatmentStart: '1970-01-01',
    reminderTime: null,
    createdAt: EPOCH,
  }),
};

const INVALID_RECORDS = {
  'an unknown type': buildNightRecord({ type: 'draft' }),
  'an unknown field': buildNightRecord({ syncState: 'pending' }),
  'a missing nullable field': buildNightRecord({ mood: undefined }),
  'null for a required integer': buildNightRecord({ wetEpisodes: null }),
  'a numeric string': buildNightRecord({ fluidsMl: '200' }),
  'fluidsMl above 3000': buildNightRecord({ fluidsMl: 3001 }),
  'a wet night with 0 episodes': buildNightRecord({ outcome: 'wet', wetEpisodes: 0 }),
  'a dry night with 1 episode': buildNightRecord({ outcome: 'dry', wetEpisodes: 1 }),
  'a note of 501 code points': buildNightRecord({ note: 'a'.repeat(501) }),
  'a nonexistent date': buildNightRecord({ nightDate: '2027-02-29' }),
  'a time of 24:00': buildNightRecord({ lastDrinkTime: '24:00' }),
  'year 0000': buildNightRecord({ updatedAt: '0000-01-01T00:00:00.000Z' }),
  'a leap second': buildNightRecord({ updatedAt: '2016-12-31T23:59:60.500Z' }),
  'a UTC offset': buildNightRecord({ updatedAt: '2027-01-11T07:30:00.000+01:00' }),
  'a URN as id': buildNightRecord({ id: 'urn:uuid:5d1c7a52-8f0e-4c3b-9a41-2b6f0d9e7c13' }),
  'an uppercase id': buildNightRecord({ id: '5D1C7A52-8F0E-4C3B-9A41-2B6F0D9E7C13' }),
  'an empty nickname': buildProfile({ nickname: '' }),
  'a nickname of 21 grapheme clusters': buildProfile({ nickname: FAMILY_EMOJI.repeat(21) }),
  'a nickname of 201 code points': buildProfile({ nickname: `a${'\u0301'.repeat(200)}` }),
  'a name of 61 code points': buildMedication({ name: 'a'.repeat(61) }),
  'an empty medicationNameSnapshot': buildMedicationDose({ medicationNameSnapshot: '' }),
  'an empty achievement code': buildAchievement({ code: '' }),
};

const MALFORMED_BODIES = [
  '',
  '{"since":null,"changes":[',
  'null',
  '[]',
  '{"changes":[]}',
  '{"since":"yesterday","changes":[]}',
  '{"since":null,"changes":{}}',
  '{"since":null,"changes":[null]}',
  '{"since":null,"changes":[{"id":7}]}',
];

describe('POST /sync validation', () => {
  const server = setUpTestApp();
  let token;

  beforeEach(async () => {
    ({ token } = await server.signIn());
  });

  function sendRawBody(body) {
    const headers = { 'content-type': 'application/json' };
    return server.sendRequest('POST', '/sync', { token, body, headers });
  }

  for (const [description, record] of Object.entries(VALID_RECORDS)) {
    it(`accepts ${description}`, async () => {
      assert.deepEqual((await server.syncChanges(token, [record])).json().changes, [record]);
    });
  }

  for (const [description, record] of Object.entries(INVALID_RECORDS)) {
    it(`answers 400 with recordId for ${description}`, async () => {
      const response = await server.syncChanges(token, [buildNightRecord(), record]);

      assert.equal(response.statusCode, 400);
      assert.equal(response.json().recordId, record.id);
    });
  }

  for (const body of MALFORMED_BODIES) {
    it(`answers 400 without recordId for the body '${body}'`, async () => {
      const response = await sendRawBody(body);

      assert.equal(response.statusCode, 400);
      assert.deepEqual(Object.keys(response.json()), ['message']);
    });
  }

  it('answers 400 with recordId for an id that occurs twice', async () => {
    const record = buildNightRecord();

    const response = await server.syncChanges(token, [record, record]);

    assert.equal(response.statusCode, 400);
    assert.equal(response.json().recordId, record.id);
  });

  it('names the invalid field in the message', async () => {
    const response = await server.syncChanges(token, [buildProfile({ nickname: 'a'.repeat(21) })]);

    assert.equal(
      response.json().message,
      'body/changes/0/nickname must NOT have more than 20 grapheme clusters',
    );
  });

  it('stores nothing from a batch with an invalid record', async () => {
    await server.syncChanges(token, [buildNightRecord(), buildNightRecord({ mood: 6 })]);

    assert.deepEqual(await server.pullChanges(token), []);
  });

  it('answers 400 for 201 changes', async () => {
    assert.equal((await server.syncChanges(token, buildNightRecords(201))).statusCode, 400);
  });

  it('accepts 200 maximal notes in their longest JSON encoding', async () => {
    const changes = buildNightRecords(200, { note: '🌙'.repeat(500) });
    const body = JSON.stringify({ since: null, changes }).replaceAll('🌙', '\\ud83c\\udf19');

    assert.equal((await sendRawBody(body)).statusCode, 200);
  });

  it('answers 413 for a body above 2 MiB', async () => {
    assert.equal((await sendRawBody(' '.repeat(2 * 1024 * 1024 + 1))).statusCode, 413);
  });
});
