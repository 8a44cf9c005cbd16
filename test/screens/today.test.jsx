import { act, screen } from '@testing-library/react-native';
import { EN_GB, EN_US } from '@/test/builders';
import { buildDiaries } from '@/test/diaries';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { openTab, press, renderApp, returnToApp, waitUntilSettled } from '@/test/renderApp';

const getDryStreak = (text) => screen.getByRole('button', { name: `Dry streak: ${text}` });

async function saveNight(dayLabel, steps) {
  await press(dayLabel);
  for (const name of steps) await press(name, 'radio');
  await press('Save');
}

describe('streaks', () => {
  const diaries = buildDiaries('2027-01-03', 'DDDDD-DD');

  it('acceptance check 5: breaks the dry streak at an unrecorded night', async () => {
    await renderApp({ diaries });

    expect(getDryStreak('2 nights')).toBeOnTheScreen();
  });

  it('joins two streaks when the night between them is filled in as dry', async () => {
    await renderApp({ diaries });

    await saveNight(/^Fri 8 to/, ['Dry']);

    expect(getDryStreak('8 nights')).toBeOnTheScreen();
  });

  describe('after that night is changed to wet', () => {
    beforeEach(async () => {
      await renderApp({ diaries });
      await saveNight(/^Fri 8 to/, ['Dry']);
      await saveNight(/^Fri 8 to/, ['Wet', '1 time']);
    });

    it('shortens the dry streak again', () => {
      expect(getDryStreak('2 nights')).toBeOnTheScreen();
    });

    it('keeps the dry streak badge', async () => {
      await openTab('Achievements');

      expect(
        screen.getByRole('button', { name: '7 dry nights in a row, earned 11 Jan 2027' }),
      ).toBeOnTheScreen();
    });
  });

  it('captions a streak that ended before the night before last', async () => {
    await renderApp({ diaries: buildDiaries('2027-01-03', 'DDD') });

    expect(getDryStreak('3 nights, up to 5 Jan')).toBeOnTheScreen();
  });
});

describe('clock', () => {
  it('asks about the new last night on return the next morning', async () => {
    await renderApp({ diaries: buildDiaries('2027-01-10', 'D') });

    await returnToApp('2027-01-12T07:30');

    expect(screen.getByText('How was last night?')).toBeOnTheScreen();
    expect(screen.getByText('Mon 11 to Tue 12 January')).toBeOnTheScreen();
  });

  it('adds the Tonight row at 15:00 while the app stays open', async () => {
    await renderApp({ now: '2027-01-11T14:59:50' });
    expect(screen.queryByRole('button', { name: /^Tonight/ })).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await waitUntilSettled();

    expect(screen.getByRole('button', { name: /^Tonight/ })).toBeOnTheScreen();
  });

  it('records last night, not tonight, from "Check in for last night" at 16:00', async () => {
    await renderApp({ now: '2027-01-11T16:00', diaries: buildDiaries('2027-01-05', 'DDDDD') });

    await saveNight('Check in for last night', ['Dry']);

    expect(getDryStreak('6 nights')).toBeOnTheScreen();
  });
});

it.each([
  ['Monday', EN_GB, '2 dry nights'],
  ['Sunday', EN_US, '3 dry nights'],
])('counts this week from %s', async (_, locale, expectedText) => {
  const adapters = createFakeAdapters();
  adapters.localization.getLocale.mockReturnValue(locale);

  await renderApp({
    adapters,
    now: '2027-01-13T08:00',
    diaries: buildDiaries('2027-01-10', 'DDD'),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('addresses a carer about the patient', async () => {
  await renderApp({ diaries: [{ profile: { completedBy: 'carer' } }] });

  expect(screen.getByRole('heading', { name: 'How was Sam’s night?' })).toBeOnTheScreen();
});
