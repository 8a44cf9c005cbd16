import { screen } from '@testing-library/react-native';
import { buildDiaries } from '@/test/diaries';
import { listReminders, renderAppWithPermission } from '@/test/reminders';
import { press, renderApp, returnToApp, waitUntilSettled } from '@/test/renderApp';

const MONDAY_REMINDER_DATE = new Date('2027-01-11T08:00');
const TUESDAY_REMINDER_DATE = new Date('2027-01-12T08:00');

const renderGrantedApp = (options) => renderAppWithPermission('granted', options);

it('cancels the reminder of a saved night and keeps the next one', async () => {
  const app = await renderGrantedApp();

  await press('Wet');
  await press('1 time');

  expect(listReminders(app)[0].date).toEqual(TUESDAY_REMINDER_DATE);
});

it('keeps the reminder when an earlier night is saved', async () => {
  const app = await renderGrantedApp({ url: '/check-in?nightDate=2027-01-08' });

  await press('Dry', 'radio');
  await press('Save');

  expect(listReminders(app)[0].date).toEqual(MONDAY_REMINDER_DATE);
});

it('restores the reminder of a cleared night', async () => {
  const app = await renderGrantedApp({
    url: '/check-in?nightDate=2027-01-10',
    diaries: buildDiaries('2027-01-10', 'D'),
  });

  await press('Clear this night');
  await press('Clear night');

  expect(listReminders(app)[0].date).toEqual(MONDAY_REMINDER_DATE);
});

it('keeps a shared reminder until everyone is recorded', async () => {
  const app = await renderGrantedApp({ diaries: [{ profile: { nickname: 'Robin' } }, {}] });

  await press('Dry');
  expect(listReminders(app)[0].date).toEqual(MONDAY_REMINDER_DATE);

  await press(/^Robin/, 'radio');
  await press('Dry');
  expect(listReminders(app)[0].date).toEqual(TUESDAY_REMINDER_DATE);
});

it('dismisses a delivered reminder only once last night is recorded', async () => {
  const { adapters } = await renderGrantedApp({ now: '2027-01-11T08:05' });
  expect(adapters.notifications.dismissDelivered).not.toHaveBeenCalled();

  await press('Dry');

  expect(adapters.notifications.dismissDelivered).toHaveBeenCalled();
});

it('extends the schedule on return to the foreground', async () => {
  const app = await renderGrantedApp();

  await returnToApp('2027-01-21T07:30');

  expect(listReminders(app).at(-1).date).toEqual(new Date('2027-02-19T08:00'));
});

it('replaces a reminder that was scheduled in another time zone', async () => {
  const app = await renderGrantedApp();
  const { scheduled } = app.adapters.notifications;
  const [reminder] = listReminders(app);
  const date = new Date('2027-01-11T07:45');
  scheduled.delete(reminder.id);
  scheduled.set(`2027-01-10_08:00_${date.getTime()}`, { ...reminder, date });

  await returnToApp('2027-01-11T07:35');

  expect(listReminders(app)[0].date).toEqual(MONDAY_REMINDER_DATE);
});

it('leaves an unchanged schedule alone on return to the foreground', async () => {
  const { adapters } = await renderGrantedApp();

  await returnToApp('2027-01-11T07:35');

  expect(adapters.notifications.schedule).toHaveBeenCalledTimes(30);
});

it('schedules every reminder again after a restart', async () => {
  const { adapters } = await renderGrantedApp();
  screen.unmount();
  await waitUntilSettled();
  adapters.notifications.schedule.mockClear();

  await renderApp({ adapters, diaries: [] });

  expect(adapters.notifications.schedule).toHaveBeenCalledTimes(30);
});

it('completes a check-in while the system has not answered', async () => {
  const { adapters } = await renderGrantedApp({ url: '/check-in' });
  adapters.notifications.cancel.mockReturnValue(new Promise(() => {}));

  await press('Dry', 'radio');
  await press('Save');

  expect(screen).toHavePathname('/');
});

it('cancels every reminder when the last diary is removed', async () => {
  const app = await renderGrantedApp({ url: '/more/diaries' });

  await press('Remove Sam’s diary');
  await press('Remove diary');

  expect(listReminders(app)).toEqual([]);
});
