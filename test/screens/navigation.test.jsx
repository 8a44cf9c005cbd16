import { screen } from '@testing-library/react-native';
import { openTab, press, renderApp } from '@/test/renderApp';

it.each([
  ['/', 'Medications'],
  ['/', 'Settings'],
  ['/stats', 'Export'],
  ['/more', /^Help/],
])('returns to %s on Back from %s', async (url, shortcutName) => {
  await renderApp({ url });
  await press(shortcutName);

  await press('Back');

  expect(screen).toHavePathname(url);
});

it('returns to Today on Back from a screen that a shortcut opened after More was visited', async () => {
  await renderApp({ url: '/more/diaries' });
  await openTab('Today');
  await press('Help');

  await press('Back');

  expect(screen).toHavePathname('/');
});

it('opens More on its menu after one of its screens was left through another tab', async () => {
  await renderApp();
  await press('Help');
  await openTab('Calendar');

  await openTab('More');

  expect(screen).toHavePathname('/more');
});
