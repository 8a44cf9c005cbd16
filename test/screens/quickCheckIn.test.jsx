import { screen } from '@testing-library/react-native';
import { DESMOPRESSIN, failNextWrite, readNightRecord } from '@/test/diaries';
import { enterText, press, renderApp } from '@/test/renderApp';

const diariesWithMedication = [{ medications: [DESMOPRESSIN] }];

it('acceptance check 2: shows the dry day, the streak and the toast after the first check-in', async () => {
  await renderApp();

  await press('Dry');

  expect(screen.getByRole('button', { name: 'Sun 10 to Mon 11 January, dry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dry streak: 1 night' })).toBeOnTheScreen();
  expect(screen.getByText('First check-in')).toBeOnTheScreen();
});

it('saves a wet night in two taps, leaving unasked fields null', async () => {
  const app = await renderApp({ diaries: [{ profile: { usesAlarm: true } }] });

  await press('Wet');
  await press('2 times');

  expect(await readNightRecord(app)).toMatchObject({
    outcome: 'wet',
    wetEpisodes: 2,
    alarmTriggered: null,
    mood: null,
  });
});

it('encourages after a wet night', async () => {
  await renderApp();

  await press('Wet');
  await press('1 time');

  expect(
    screen.getByText('Wet nights are nobody’s fault. Well done for checking in.'),
  ).toBeOnTheScreen();
});

it('shows the ticked answers in the status', async () => {
  await renderApp({ diaries: diariesWithMedication });
  await press('Woke to use the toilet', 'checkbox');
  await press(/^Desmopressin taken/, 'checkbox');

  await press('Dry');

  expect(screen.getByText('Woke to use the toilet · Desmopressin taken')).toBeOnTheScreen();
});

it('carries the ticks into the full form', async () => {
  await renderApp({ diaries: diariesWithMedication });
  await press('Woke to use the toilet', 'checkbox');
  await press(/^Desmopressin taken/, 'checkbox');

  await press('Check in for last night');

  expect(screen.getByRole('switch', { name: 'Woke to use the toilet' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /^Desmopressin taken/ })).toBeChecked();
});

it('stores an unticked medication as not taken', async () => {
  const app = await renderApp({ diaries: diariesWithMedication });

  await press('Dry');

  expect((await readNightRecord(app)).doses).toMatchObject([
    { doseTextSnapshot: '120 mcg', taken: false },
  ]);
});

it('reports a failed save and keeps the ticks', async () => {
  const app = await renderApp();
  await press('Woke to use the toilet', 'checkbox');
  await failNextWrite(app);

  await press('Dry');

  expect(screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Woke to use the toilet' })).toBeChecked();
});

it('asks before recording last night as dry at 02:00', async () => {
  const app = await renderApp({ now: '2027-01-11T02:00' });

  await press('Dry');
  await press('Not yet');

  expect(await readNightRecord(app)).toBeNull();
});

describe('after an evening draft', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ now: '2027-01-10T20:00', diaries: diariesWithMedication });
    await press(/^Tonight/);
    await press(/^Desmopressin taken/, 'checkbox');
    await press('50 ml more');
    await enterText('Note', 'Late swim');
    await press('Save');
  });

  it('has no record of the night', async () => {
    expect(await readNightRecord(app)).toBeNull();
  });

  it('saves the draft with the next morning’s quick check-in', async () => {
    screen.unmount();
    await renderApp({ adapters: app.adapters, diaries: [] });

    await press('Dry');

    expect(await readNightRecord(app)).toMatchObject({
      fluidsMl: 50,
      note: 'Late swim',
      doses: [{ taken: true }],
    });
  });
});
