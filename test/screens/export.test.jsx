import { fireEvent, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { buildDose, buildNightRecord, buildNightRecords } from '@/test/builders';
import { buildDiaries, DESMOPRESSIN } from '@/test/diaries';
import { press, renderApp, waitUntilSettled } from '@/test/renderApp';

const url = '/more/export';
const diaries = buildDiaries('2027-01-08', 'DWD');

const getSharedText = ({ adapters }) => [...adapters.files.contents.values()].at(-1);

async function shareAs(format) {
  await press(format, 'radio');
  await press(`Share ${format}`);
}

it('acceptance check 9: shares a CSV of 30 nights without the nickname', async () => {
  const nightRecords = buildNightRecords('2026-12-12', 'DDW'.repeat(10));
  nightRecords[0].note = 'Sam slept well';
  const app = await renderApp({
    url,
    diaries: [{ profile: { treatmentStart: '2026-12-01' }, nightRecords }],
  });
  await press('All time', 'radio');
  await press('Include nickname', 'switch');

  await shareAs('CSV');

  const [[file]] = app.adapters.files.shareText.mock.calls;
  const { data, meta } = Papa.parse(file.text, { header: true });
  expect(data).toHaveLength(30);
  expect(meta.fields.join(' ')).toBe(
    'nightDate outcome wetEpisodes wetPatchSize wokeToToilet alarmTriggered wokeToAlarm fluidsMl ' +
      'lastDrinkTime mood note medicationsTaken medicationsNotTaken createdAt updatedAt deleted ' +
      'syncState id profileId',
  );
  expect(data[0]).toMatchObject({
    nightDate: '2026-12-12',
    note: '[name] slept well',
    deleted: 'false',
  });
  expect(JSON.stringify(file)).not.toMatch(/sam/i);
});

it('shares a PDF with the nickname and notes by default', async () => {
  const app = await renderApp({
    url,
    diaries: [{ nightRecords: [buildNightRecord({ note: 'Camping' })] }],
  });

  await press('Share PDF');

  expect(getSharedText(app)).toMatch(/Night diary: Sam.*Camping/s);
});

it.each(['PDF', 'CSV'])('keeps another diary out of the %s', async (format) => {
  const buildDiary = (nickname, medication) => ({
    profile: { nickname },
    medications: [medication],
    nightRecords: [buildNightRecord({ note: `${nickname} note`, doses: [buildDose(medication)] })],
  });
  const oxybutynin = {
    ...DESMOPRESSIN,
    id: '5f0c2f0e-6a53-4c0b-9d55-0d6c1b6f7a03',
    name: 'Oxybutynin',
  };
  const app = await renderApp({
    url,
    diaries: [buildDiary('Robin', oxybutynin), buildDiary('Alex', DESMOPRESSIN)],
  });

  await shareAs(format);

  expect(getSharedText(app)).toContain('Alex note');
  expect(getSharedText(app)).not.toMatch(new RegExp(`Robin|Oxybutynin|${app.profileIds[0]}`));
});

it('shows progress until the share sheet closes', async () => {
  const { adapters } = await renderApp({ url, diaries });
  adapters.files.sharePdf.mockReturnValueOnce(new Promise(() => {}));

  await press('Share PDF');

  expect(screen.getByRole('button', { name: 'Preparing…' })).toBeBusy();
});

it('opens one share sheet for a double tap', async () => {
  const { adapters } = await renderApp({ url, diaries });
  const button = screen.getByRole('button', { name: 'Share PDF' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilSettled();

  expect(adapters.files.sharePdf).toHaveBeenCalledTimes(1);
});

describe('after a failure', () => {
  async function renderFailedShare() {
    const app = await renderApp({ url, diaries });
    app.adapters.files.sharePdf.mockRejectedValueOnce(new Error('No space left on device'));
    await press('Share PDF');
    return app;
  }

  it('says that sharing failed', async () => {
    await renderFailedShare();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
  });

  it('shares on retry', async () => {
    const app = await renderFailedShare();

    await press('Try again');

    expect(getSharedText(app)).toContain('Night diary');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('drops the message when the format changes', async () => {
    await renderFailedShare();

    await press('CSV', 'radio');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
