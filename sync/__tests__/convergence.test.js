import * as fc from 'fast-check';
import { clearCheckIn } from '@/db/checkIns';
import { updateProfile } from '@/db/profiles';
import { RECORD_SCHEMAS } from '@/schemas/records';
import { buildDose, buildMedicationFields } from '@/test/builders';
import { startFakeServer } from '@/test/fakeServer';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { createTestDevice, EMAIL } from '@/test/testDevice';

const START_TIME = Date.parse('2027-01-11T07:00:00.000Z');
const RECORD_TYPES = Object.keys(RECORD_SCHEMAS);
const MEDICATION = { ...buildMedicationFields(), id: '11111111-1111-4111-8111-111111111111' };

const deviceIndex = fc.nat(2);
const edit = fc.record({
  deviceIndex,
  kind: fc.constantFrom('save', 'save', 'save', 'clear', 'rename'),
  nightDate: fc.constantFrom('2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'),
  outcome: fc.constantFrom('dry', 'wet'),
});
const sync = fc.record({
  deviceIndex,
  kind: fc.constant('sync'),
  fault: fc.constantFrom({}, {}, { isResponseLost: true }, { status: 503 }, { status: 401 }),
  editsInFlight: fc.array(edit, { maxLength: 2 }),
});
const scenario = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(0, 1, -1000, 3_600_000, -86_400_000), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(fc.oneof(edit, sync), { maxLength: 30, size: 'max' }),
});

async function listAllRecords(device) {
  const recordLists = await Promise.all(RECORD_TYPES.map(device.listRecords));
  return recordLists.flat().map(({ syncState, ...record }) => record);
}

/** Runs `steps` and resolves to every version of a record that an edit left on its device. */
async function runSteps({ server, devices, profileId }, { clockSkewsMs, steps }) {
  const writtenVersions = [];
  let editCount = 0;

  async function runEdit({ deviceIndex: index, kind, nightDate, outcome }) {
    const device = devices[index];
    editCount += 1;
    device.now = new Date(START_TIME + editCount * 500 + clockSkewsMs[index]);
    const text = `edit ${editCount}`;
    if (kind === 'clear') await device.write(clearCheckIn, { profileId, nightDate });
    if (kind === 'rename') await device.write(updateProfile, { id: profileId, nickname: text });
    if (kind === 'save') {
      const doses = [buildDose(MEDICATION, outcome === 'dry')];
      await device.saveNight(profileId, { nightDate, outcome, note: text, doses });
    }
    writtenVersions.push(...(await listAllRecords(device)));
  }

  async function runSync({ deviceIndex: index, fault, editsInFlight }) {
    async function beforeResponse() {
      for (const editInFlight of editsInFlight) await runEdit(editInFlight);
    }
    server.queueFault({ ...fault, beforeResponse });
    const [{ status }] = await Promise.allSettled([devices[index].sync()]);
    expect(status).toBe(fault.status || fault.isResponseLost ? 'rejected' : 'fulfilled');
    if (fault.status === 401) await devices[index].signIn();
  }

  for (const step of steps) await (step.kind === 'sync' ? runSync(step) : runEdit(step));
  return writtenVersions;
}

async function checkConvergence(server, generatedScenario) {
  const devices = await Promise.all([0, 1, 2].map(() => createTestDevice(server)));
  const profileId = await devices[0].createProfile();
  for (const device of devices) {
    await device.signIn();
    await device.sync();
  }

  const writtenVersions = await runSteps({ server, devices, profileId }, generatedScenario);
  for (const device of [...devices, ...devices]) await device.sync();

  const records = await listAllRecords(devices[0]);
  for (const device of devices) {
    expect(await listAllRecords(device)).toEqual(records);
    expect(await device.getStatus()).toMatchObject({ unsyncedCount: 0 });
  }
  expect(server.listRecords(EMAIL)).toHaveLength(records.length);

  // Nothing is lost: each record ends as one of the latest versions that any device wrote.
  for (const id of new Set(writtenVersions.map((version) => version.id))) {
    const versions = writtenVersions.filter((version) => version.id === id);
    const latestVersions = versions.filter((version) =>
      versions.every(({ updatedAt }) => updatedAt <= version.updatedAt),
    );
    expect(latestVersions).toContainEqual(records.find((record) => record.id === id));
  }
  // Nothing is duplicated: a night has one row, and that row has one dose.
  const nightDates = records.flatMap(({ nightDate }) => nightDate ?? []);
  expect(new Set(nightDates).size).toBe(nightDates.length);
  expect(await devices[0].listRecords('medicationDose')).toHaveLength(nightDates.length);
}

it('converges three devices with nothing lost or duplicated', async () => {
  // The server allows 10 sign-ins a day, and the first 3 start the scenario.
  const hasFewSignIns = ({ steps }) =>
    steps.filter(({ fault }) => fault?.status === 401).length <= 7;

  await fc.assert(
    fc.asyncProperty(scenario.filter(hasFewSignIns), async (generatedScenario) => {
      const server = startFakeServer();
      await checkConvergence(server, generatedScenario).finally(server.stop);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
