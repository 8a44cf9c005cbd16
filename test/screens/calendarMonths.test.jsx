import { fireEvent, screen } from '@testing-library/react-native';
import { EN_GB, EN_US } from '@/test/builders';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { openTab, press, renderApp, returnToApp, waitUntilSettled } from '@/test/renderApp';

const DIARY = { profile: { treatmentStart: '2026-11-20' } };

const renderCalendar = (options) => renderApp({ url: '/calendar', diaries: [DIARY], ...options });
const getHeading = (name) => screen.getByRole('heading', { name });

it('stops at the month of the treatment start', async () => {
  await renderCalendar();

  await press('Previous month');
  await press('Previous month');

  expect(getHeading('November 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('stops at the current month', async () => {
  await renderCalendar();

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('offers no day of December when the treatment starts on 1 January', async () => {
  await renderCalendar({ diaries: [{}] });

  await press('Previous month');

  expect(screen.queryByRole('button', { name: /^Thu 31 Dec/ })).toBeNull();
});

it('returns to the current month with "This month"', async () => {
  await renderCalendar();
  await press('Previous month');
  await press('Previous month');

  await press('This month');

  expect(getHeading('January 2027')).toBeOnTheScreen();
});

it('keeps the month on screen while the next one is read', async () => {
  await renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(getHeading('January 2027')).toBeOnTheScreen();
  await waitUntilSettled();
  expect(getHeading('December 2026')).toBeOnTheScreen();
});

describe('after a night of an earlier month is saved', () => {
  beforeEach(async () => {
    await renderCalendar();
    await press('Previous month');
    await press(/^Tue 15 to/);
    await press('Dry', 'radio');
    await press('Save');
  });

  it('returns to Today', () => {
    expect(screen).toHavePathname('/');
  });

  it('keeps that month in Calendar', async () => {
    await openTab('Calendar');

    expect(
      screen.getByRole('button', { name: 'Tue 15 to Wed 16 December, dry' }),
    ).toBeOnTheScreen();
  });
});

it('follows the clock into a new month', async () => {
  await renderCalendar();

  await returnToApp('2027-02-02T07:30');

  expect(
    screen.getByRole('button', { name: 'Tue 2 to Wed 3 February, tonight' }),
  ).toBeOnTheScreen();
});

it('returns to the current month when the active profile changes', async () => {
  await renderCalendar({ diaries: [{ profile: { ...DIARY.profile, nickname: 'Robin' } }, DIARY] });
  await press('Previous month');

  await openTab('Today');
  await press(/^Robin/, 'radio');
  await openTab('Calendar');

  expect(getHeading('January 2027')).toBeOnTheScreen();
});

it.each([
  ['Mon', EN_GB],
  ['Sun', EN_US],
])('starts the week on %s', async (expectedName, locale) => {
  const adapters = createFakeAdapters();
  adapters.localization.getLocale.mockReturnValue(locale);

  await renderCalendar({ adapters });

  const [firstName] = screen.getAllByText(/^(Mon|Sun)$/, { includeHiddenElements: true });
  expect(firstName).toHaveTextContent(expectedName);
});
