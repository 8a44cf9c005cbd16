import { screen } from '@testing-library/react-native';
import { listProfiles } from '@/db/profiles';
import { enterText, pickValue, press, renderApp } from '@/test/renderApp';

async function submitSetup({ treatmentStart }) {
  await enterText('What should we call you?', ' Sam ');
  await pickValue('Treatment started', treatmentStart);
  await press('Get started');
}

it('acceptance check 1: shows the empty state on Today after Setup', async () => {
  await renderApp({ diaries: [] });

  await submitSetup({ treatmentStart: '2027-01-01' });

  expect(screen.getByText('No nights recorded yet. Start with last night.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in for last night' })).toBeOnTheScreen();
});

it('stores every answer of the form', async () => {
  const { database } = await renderApp({ diaries: [] });
  await press('A parent or carer', 'radio');
  await enterText('Whose diary is this?', 'Robin');
  await enterText('Birth year', '2018');
  await press('Using a bedwetting alarm', 'switch');

  await press('Get started');

  expect(await database.read(listProfiles)).toMatchObject([
    {
      nickname: 'Robin',
      completedBy: 'carer',
      birthYear: 2018,
      usesAlarm: true,
      treatmentStart: '2027-01-10',
      reminderTime: '08:00',
    },
  ]);
});

it('asks for a nickname', async () => {
  await renderApp({ diaries: [] });

  await press('Get started');

  expect(screen.getByRole('alert', { name: 'Enter a nickname' })).toBeOnTheScreen();
});

it('says that the first check-in is tomorrow when treatment starts today', async () => {
  await renderApp({ diaries: [] });

  await submitSetup({ treatmentStart: '2027-01-11' });

  expect(screen.getByText('Your first check-in is tomorrow morning.')).toBeOnTheScreen();
});

it('opens Setup for a check-in link before there is a profile', async () => {
  await renderApp({ url: '/check-in', diaries: [] });

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
