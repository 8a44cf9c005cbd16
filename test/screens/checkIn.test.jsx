import { fireEvent, screen } from '@testing-library/react-native';
import { buildNightRecord } from '@/test/builders';
import { DESMOPRESSIN, failNextWrite, readNightRecord } from '@/test/diaries';
import { enterText, press, renderApp, waitUntilSettled } from '@/test/renderApp';

const url = '/check-in';

it('acceptance check 3: blocks saving a wet night with 0 episodes', async () => {
  const app = await renderApp({ url });

  await press('Wet', 'radio');
  await press('Save');

  expect(screen.getByText('Enter at least one episode')).toBeOnTheScreen();
  expect(await readNightRecord(app)).toBeNull();
});

it('blocks saving a past night without an outcome', async () => {
  await renderApp({ url });

  await press('Save');

  expect(screen.getByText('Choose dry or wet')).toBeOnTheScreen();
});

it('blocks saving a note of 501 characters', async () => {
  await renderApp({ url });
  await press('Dry', 'radio');
  await enterText('Note', 'a'.repeat(501));

  await press('Save');

  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
});

it('stores every field', async () => {
  const app = await renderApp({ url, diaries: [{ profile: { usesAlarm: true } }] });
  for (const name of ['Wet', '3 times', 'Medium', 'Good']) await press(name, 'radio');
  for (const name of ['Woke to use the toilet', 'Alarm went off']) await press(name, 'switch');
  await press('Yes', 'radio');
  for (const name of [/^Evening drinks/, '50 ml more', /^Last drink/, 'Done']) await press(name);
  await enterText('Note', ' Late swim\r\nTired ');

  await press('Save');

  expect(await readNightRecord(app)).toMatchObject({
    outcome: 'wet',
    wetEpisodes: 3,
    wetPatchSize: 'medium',
    wokeToToilet: true,
    alarmTriggered: true,
    wokeToAlarm: true,
    fluidsMl: 50,
    lastDrinkTime: '19:00',
    mood: 4,
    note: 'Late swim\nTired',
  });
});

it('shows the fluid rule beside the drinks of a desmopressin night', async () => {
  await renderApp({ url, diaries: [{ medications: [DESMOPRESSIN] }] });

  expect(screen.getByText(/only sips of drink/)).toBeOnTheScreen();
});

it('runs one transaction after a double tap on Save', async () => {
  const { adapters } = await renderApp({ url });
  await press('Dry', 'radio');
  const transaction = jest.spyOn(await adapters.sqlite.openDatabase(), 'withTransactionAsync');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilSettled();

  expect(transaction).toHaveBeenCalledTimes(1);
});

it('leaves the alarm of a quick check-in unanswered when only a note is added', async () => {
  const app = await renderApp({
    url,
    diaries: [{ profile: { usesAlarm: true }, nightRecords: [buildNightRecord()] }],
  });
  await enterText('Note', 'Late swim');

  await press('Save');

  expect(await readNightRecord(app)).toMatchObject({ alarmTriggered: null });
});

describe('after a failed write', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ url });
    await press('Dry', 'radio');
    await enterText('Note', 'Late swim');
    await failNextWrite(app);
    await press('Save');
  });

  it('shows an error and keeps the input', () => {
    expect(screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late swim');
  });

  it('saves on the next try', async () => {
    await press('Save');

    expect(await readNightRecord(app)).toMatchObject({ note: 'Late swim' });
  });
});

describe('closing with unsaved changes', () => {
  beforeEach(async () => {
    await renderApp({ url });
    await enterText('Note', 'Late swim');
    await press('Close');
  });

  it('keeps the input after "Keep editing"', async () => {
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late swim');
  });

  it('returns to Today after "Discard"', async () => {
    await press('Discard');

    expect(screen).toHavePathname('/');
  });
});

describe('a recorded night', () => {
  const nightRecords = [
    buildNightRecord({
      outcome: 'wet',
      wetPatchSize: 'large',
      alarmTriggered: true,
      wokeToAlarm: true,
      note: 'Late swim',
    }),
  ];
  let app;

  beforeEach(async () => {
    app = await renderApp({ url, diaries: [{ nightRecords }] });
  });

  it('loses its episodes and patch size when it is changed to dry', async () => {
    await press('Dry', 'radio');
    await press('Save');

    expect(await readNightRecord(app)).toMatchObject({ wetEpisodes: 0, wetPatchSize: null });
  });

  it('keeps its alarm answers when the profile no longer uses an alarm', async () => {
    await press('Save');

    expect(await readNightRecord(app)).toMatchObject({ alarmTriggered: true, wokeToAlarm: true });
  });

  it('opens as an empty form after it is cleared', async () => {
    await press('Clear this night');
    await press('Clear night');

    await press('Check in for last night');

    expect(screen.getByRole('radio', { name: 'Wet' })).not.toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});
