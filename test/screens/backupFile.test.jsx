import { screen } from '@testing-library/react-native';
import { listBackupRecords } from '@/db/backupFileRecords';
import { createBackupText, readBackupText, SMALL_DIARY } from '@/test/backupFiles';
import { buildDose, buildMedicationFields, buildNightRecords } from '@/test/builders';
import { DESMOPRESSIN } from '@/test/diaries';
import { press, renderApp } from '@/test/renderApp';

const FILE_NAME = 'morrow-backup-2027-01-11-not-encrypted.json';

async function chooseFile({ adapters }, text, buttonName = /^Choose a backup file/) {
  adapters.files.setPickedText(text);
  await press(buttonName);
}

async function renderFromSetup() {
  const app = await renderApp({ diaries: [] });
  await press('Back up or restore a diary');
  return app;
}

describe('saving', () => {
  it('shares one file of every diary', async () => {
    const { adapters } = await renderApp({ url: '/more/settings', diaries: [SMALL_DIARY, {}] });

    await press(/^Save a backup file/);

    const { records } = JSON.parse(adapters.files.contents.get(FILE_NAME));
    expect(records.profile.map(({ nickname }) => nickname)).toEqual(['Zoë', 'Sam']);
  });

  it('says when the file could not be made', async () => {
    const { adapters } = await renderApp({ url: '/more/settings' });
    adapters.files.shareText.mockRejectedValueOnce(new Error('disk is full'));

    await press(/^Save a backup file/);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be made/);
  });
});

describe('from Setup', () => {
  it('offers sign-in', async () => {
    await renderFromSetup();

    await press(/^Sign in with email/);

    expect(screen).toHavePathname('/sign-in');
  });

  it('stays on the choice when the picker is cancelled', async () => {
    await chooseFile(await renderFromSetup(), null);

    expect(screen.getByRole('heading', { name: 'Bring your diary with you' })).toBeOnTheScreen();
  });

  it('shows what the file holds before writing anything', async () => {
    const app = await renderFromSetup();

    await chooseFile(app, await createBackupText());

    expect(screen.getByText('Zoë’s diary')).toBeOnTheScreen();
    expect(screen.getByText('5 Jan 2027 to 7 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 nights')).toBeOnTheScreen();
    expect((await app.database.read(listBackupRecords)).profile).toEqual([]);
  });

  it('opens Today after a restore', async () => {
    await chooseFile(await renderFromSetup(), await createBackupText());

    await press('Restore');
    await press('Done');

    expect(screen.getByRole('heading', { name: 'Good morning, Zoë' })).toBeOnTheScreen();
  });

  it('restores 100 nights, 2 medications, their doses and 6 badges', async () => {
    const medications = [
      DESMOPRESSIN,
      buildMedicationFields({ id: '5f0c2f0e-6a53-4c0b-9d55-0d6c1b6f7a02', name: 'Macrogol' }),
    ].map((medication) => ({ ...medication, startDate: '2026-10-01' }));
    const doses = medications.map((medication) => buildDose(medication));
    const nightRecords = buildNightRecords('2026-10-01', 'W'.repeat(100)).map((night) => ({
      ...night,
      doses,
    }));
    const profile = { treatmentStart: '2026-10-01' };
    const text = await createBackupText([{ profile, medications, nightRecords }]);
    const app = await renderFromSetup();
    await chooseFile(app, text);

    await press('Restore');

    const records = await app.database.read(listBackupRecords);
    expect(Object.values(records).map(({ length }) => length)).toEqual([1, 2, 100, 200, 6]);
    expect(records).toEqual(JSON.parse(text).records);
  });

  it('refuses a truncated file and writes nothing', async () => {
    const app = await renderFromSetup();

    await chooseFile(app, (await createBackupText()).slice(0, -100));

    expect(screen.getByRole('heading', { name: 'This backup is incomplete' })).toBeOnTheScreen();
    expect((await app.database.read(listBackupRecords)).profile).toEqual([]);
  });
});

describe('with a diary on the phone', () => {
  it.each([
    ['This is not a Morrow backup', 'nightDate,outcome'],
    ['This backup needs a newer Morrow', '{"format":"morrow-backup","version":2}'],
    ['This file is empty', ''],
  ])('says "%s"', async (title, text) => {
    await chooseFile(await renderApp({ url: '/restore' }), text);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('says that a file over 50 MB is too large', async () => {
    const { adapters } = await renderApp({ url: '/restore' });
    adapters.files.pickFile.mockResolvedValueOnce({ size: 50_000_001 });

    await press(/^Choose a backup file/);

    expect(screen.getByText(/files of up to 50 MB/)).toBeOnTheScreen();
  });

  it('names the damaged record and field', async () => {
    const text = (await createBackupText()).replace('"outcome":"wet"', '"outcome":"damp"');

    await chooseFile(await renderApp({ url: '/restore' }), text);

    expect(screen.getByText(/^Night 2 has a missing or invalid “outcome”/)).toBeOnTheScreen();
  });

  it('shows the form that a date must have', async () => {
    const text = (await createBackupText()).replace('"2027-01-01"', '"01/01/2027"');

    await chooseFile(await renderApp({ url: '/restore' }), text);

    expect(screen.getByText(/“treatmentStart”. Dates must look like/)).toBeOnTheScreen();
  });

  it('says when the file holds nothing new', async () => {
    const app = await renderApp({ url: '/restore', diaries: [SMALL_DIARY] });
    await chooseFile(app, await readBackupText(app.database));

    await press('Restore');

    expect(screen.getByRole('heading', { name: 'Already up to date' })).toBeOnTheScreen();
  });

  it.each([
    [/^Same person as Sam/, ['Sam']],
    [/^Someone else/, ['Zoë', 'Sam']],
  ])('applies the answer %s to an unknown profile', async (answer, expectedNicknames) => {
    const app = await renderApp({ url: '/restore' });
    await chooseFile(app, await createBackupText());
    await press('Continue');

    await press(answer, 'radio');
    await press('Continue');

    const { profile, nightRecord } = await app.database.read(listBackupRecords);
    expect(profile.map(({ nickname }) => nickname)).toEqual(expectedNicknames);
    expect(nightRecord).toHaveLength(3);
  });

  it('returns to Settings on Done', async () => {
    const app = await renderApp({ url: '/more/settings' });
    await press(/^Restore from a file/);
    await chooseFile(app, await readBackupText(app.database));
    await press('Restore');

    await press('Done');

    expect(screen).toHavePathname('/more/settings');
  });

  it('never joins two people of the file with one diary', async () => {
    const app = await renderApp({ url: '/restore' });
    await chooseFile(app, await createBackupText([SMALL_DIARY, { profile: { nickname: 'Kit' } }]));
    await press('Continue');

    await press(/^Same person as Sam/, 'radio');
    await press('Continue');

    const { profile } = await app.database.read(listBackupRecords);
    expect(profile.map(({ nickname }) => nickname)).toEqual(['Kit', 'Sam']);
  });
});

it('rolls back a restore whose last write fails, and says so', async () => {
  const app = await renderFromSetup();
  await chooseFile(app, await createBackupText());
  const connection = await app.adapters.sqlite.openDatabase();
  await connection.execAsync(`CREATE TRIGGER failWrite BEFORE INSERT ON achievements
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

  await press('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect((await app.database.read(listBackupRecords)).profile).toEqual([]);
});
