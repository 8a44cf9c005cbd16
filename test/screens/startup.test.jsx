import { screen } from '@testing-library/react-native';
import { buildDiaries } from '@/test/diaries';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { press, renderApp } from '@/test/renderApp';

it('opens the same diary on retry after the database failed to open', async () => {
  const adapters = createFakeAdapters();
  // renderApp opens the database once itself, to seed it.
  adapters.sqlite.openDatabase
    .mockResolvedValueOnce(await adapters.sqlite.openDatabase())
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp({ adapters, diaries: buildDiaries('2027-01-10', 'D') });
  expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByText('Last night was dry')).toBeOnTheScreen();
});

it('offers a retry after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const adapters = createFakeAdapters();
  adapters.localization.getLocale.mockImplementation(() => {
    throw new Error('locale is unavailable');
  });

  await renderApp({ adapters });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('opens Today for an unknown link', async () => {
  await renderApp({ url: '/unknown' });

  expect(screen).toHavePathname('/');
});
