import { act, screen } from '@testing-library/react-native';
import { buildNightRecords } from '@/test/builders';
import { readNightRecord } from '@/test/diaries';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { listReminders, renderAppWithPermission } from '@/test/reminders';
import { press, renderApp, returnToApp, waitUntilSettled } from '@/test/renderApp';

const MONDAY_DATA = { nightDate: '2027-01-10', reminderTime: '08:00' };
const MONDAY_PATH = '/check-in?nightDate=2027-01-10';
const RECORDED_SAM_AND_DUE_ROBIN = [
  { profile: { nickname: 'Robin' } },
  { nightRecords: buildNightRecords('2027-01-10', 'D') },
];

async function tapReminder({ adapters }, data = MONDAY_DATA) {
  act(() => adapters.notifications.tap(data));
  await waitUntilSettled();
}

/** Opens the form of an earlier night, chooses Dry without saving, and taps Monday's reminder. */
async function tapOverUnsavedForm() {
  const app = await renderApp({
    url: '/check-in?nightDate=2027-01-08',
    diaries: RECORDED_SAM_AND_DUE_ROBIN,
  });
  await press('Dry', 'radio');
  await tapReminder(app);
  return app;
}

it.each(['2027-01-11T16:00', '2027-01-12T00:30'])(
  'opens the night of the reminder when it is tapped at %s',
  async (now) => {
    const app = await renderAppWithPermission('granted');
    const [{ data }] = listReminders(app);
    await returnToApp(now);

    await tapReminder(app, data);

    expect(screen).toHavePathnameWithParams(MONDAY_PATH);
  },
);

it('opens the night of the reminder that launched the app', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.tap(MONDAY_DATA);

  await renderApp({ adapters, now: '2027-01-11T16:00' });

  expect(screen).toHavePathnameWithParams(MONDAY_PATH);
});

it('opens the diary of the person who still needs the check-in', async () => {
  const app = await renderApp({ diaries: RECORDED_SAM_AND_DUE_ROBIN });

  await tapReminder(app);

  expect(screen.getByText('Robin’s diary')).toBeOnTheScreen();
});

it('replaces an open form that has no unsaved changes', async () => {
  const app = await renderApp({ url: '/edit-profile' });

  await tapReminder(app);

  expect(screen).toHavePathnameWithParams(MONDAY_PATH);
});

it('opens the night once the unsaved changes are discarded', async () => {
  await tapOverUnsavedForm();

  await press('Discard');

  expect(screen).toHavePathnameWithParams(MONDAY_PATH);
  expect(screen.getByText('Robin’s diary')).toBeOnTheScreen();
});

it('saves kept changes in the diary that they were entered in', async () => {
  const app = await tapOverUnsavedForm();

  await press('Keep editing');
  await press('Save');

  expect(await readNightRecord(app, '2027-01-08')).toMatchObject({ outcome: 'dry' });
});

it('opens the night after the kept form is saved', async () => {
  await tapOverUnsavedForm();

  await press('Keep editing');
  await press('Save');

  expect(screen).toHavePathnameWithParams(MONDAY_PATH);
});

it('does not reopen a night that the kept form recorded', async () => {
  const app = await renderApp({ url: MONDAY_PATH });
  await press('Dry', 'radio');
  await tapReminder(app);

  await press('Keep editing');
  await press('Save');

  expect(screen).toHavePathname('/');
});
