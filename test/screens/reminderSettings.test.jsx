import { screen } from '@testing-library/react-native';
import { listProfiles } from '@/db/profiles';
import { listReminders, renderAppWithPermission } from '@/test/reminders';
import { pickValue, press, renderApp, returnToApp } from '@/test/renderApp';

const WARNING = 'Reminders off — enable in system settings';
const OFFER_TITLE = 'Would a reminder help?';
const SWITCH_NAME = /^Daily reminder/;

const renderSettings = (permission, options) =>
  renderAppWithPermission(permission, { url: '/more/settings', ...options });

async function setReminderTime(time) {
  await pickValue('Reminder time', time);
}

describe('the offer on Today', () => {
  it('explains before the system asks', async () => {
    const { adapters } = await renderApp();

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules the reminders once it is accepted', async () => {
    const app = await renderApp();

    await press('Remind me');

    expect(listReminders(app)).toHaveLength(30);
  });

  it('stays hidden after "Not now" and a restart', async () => {
    const { adapters } = await renderApp();
    await press('Not now');
    screen.unmount();

    await renderApp({ adapters, diaries: [] });

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  it('leaves the switch in Settings off after "Not now"', async () => {
    await renderApp();
    await press('Not now');

    await press('Settings');

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });

  it.each(['granted', 'denied'])('is absent when the permission is %s', async (permission) => {
    await renderAppWithPermission(permission);

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('acceptance check 11: warns when a time is set and the permission is denied', async () => {
    await renderSettings('denied');

    await setReminderTime('07:45');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('acceptance check 11: warns after a refusal that Android reports as undetermined', async () => {
    const { adapters } = await renderSettings('undetermined');
    adapters.notifications.requestPermission.mockResolvedValue('denied');

    await press(SWITCH_NAME, 'switch');
    await setReminderTime('07:45');
    await returnToApp('2027-01-11T07:35');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('opens the system settings from the warning', async () => {
    const { adapters } = await renderSettings('denied');

    await press('Open system settings');

    expect(adapters.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('says so when the system settings cannot be opened', async () => {
    const { adapters } = await renderSettings('denied');
    adapters.links.openSystemSettings.mockRejectedValue(new Error('No activity found'));

    await press('Open system settings');

    expect(screen.getByRole('alert', { name: /could not be opened/ })).toBeOnTheScreen();
  });

  it('reads the permission again on return to the foreground', async () => {
    const app = await renderSettings('denied');
    app.adapters.notifications.setPermission('granted');

    await returnToApp('2027-01-11T07:35');

    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
    expect(listReminders(app)).toHaveLength(30);
  });

  it('asks for the permission when the reminder is switched on', async () => {
    const app = await renderSettings('undetermined');

    await press(SWITCH_NAME, 'switch');

    expect(listReminders(app)).toHaveLength(30);
  });

  it('moves every reminder to a new time', async () => {
    const app = await renderSettings('granted');

    await setReminderTime('09:15');

    const times = listReminders(app).map(({ data }) => data.reminderTime);
    expect(times).toEqual(Array(30).fill('09:15'));
  });

  it('cancels every reminder when it is switched off', async () => {
    const app = await renderSettings('granted');

    await press(SWITCH_NAME, 'switch');

    expect(listReminders(app)).toEqual([]);
  });

  it('changes the reminder of the open diary only', async () => {
    const diaries = [{ profile: { nickname: 'Robin' } }, {}];
    const { database } = await renderSettings('granted', { diaries });

    await setReminderTime('09:15');

    expect(await database.read(listProfiles)).toMatchObject([
      { nickname: 'Robin', reminderTime: '08:00' },
      { nickname: 'Sam', reminderTime: '09:15' },
    ]);
  });

  it('offers a retry when the system refuses a reminder', async () => {
    const app = await renderSettings('granted');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    app.adapters.notifications.schedule.mockRejectedValueOnce(new Error('Failed to schedule'));
    await setReminderTime('09:15');

    await press('Try again');

    expect(listReminders(app)).toHaveLength(30);
  });
});
