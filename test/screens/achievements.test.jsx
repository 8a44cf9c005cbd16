import { screen } from '@testing-library/react-native';
import { buildDiaries } from '@/test/diaries';
import { press, renderApp } from '@/test/renderApp';

it('shows 10 locked badges before the first check-in', async () => {
  await renderApp({ url: '/achievements' });

  expect(screen.getAllByRole('button', { name: /, locked, 0 of/ })).toHaveLength(10);
});

it('shows the nights to go in the detail sheet of a locked badge', async () => {
  await renderApp({ url: '/achievements', diaries: buildDiaries('2027-01-08', 'WWD') });

  await press(/^7 check-ins, locked/);

  expect(screen.getByText('3 of 7 · 4 nights to go')).toBeOnTheScreen();
});

it('announces several unlocks in one toast', async () => {
  await renderApp({ diaries: buildDiaries('2027-01-04', 'WWWWWW') });

  await press('Dry');

  expect(screen.getByText('7 check-ins, 7 check-ins in a row')).toBeOnTheScreen();
});

it.each([
  ['unlocks a badge', '', 1],
  ['unlocks none', 'W', 0],
])('counts the playSuccess calls of a check-in that %s', async (_, pattern, expectedCount) => {
  const { adapters } = await renderApp({ diaries: buildDiaries('2027-01-09', pattern) });

  await press('Dry');

  expect(adapters.haptics.playSuccess).toHaveBeenCalledTimes(expectedCount);
});
