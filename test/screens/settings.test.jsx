import { screen } from '@testing-library/react-native';
import { listProfiles } from '@/db/profiles';
import { buildDiaries, failNextWrite } from '@/test/diaries';
import { enterText, pickValue, press, renderApp } from '@/test/renderApp';

const NICKNAME_LABEL = 'What should we call you?';

async function openProfileForm(options) {
  const app = await renderApp({ url: '/more/settings', ...options });
  await press(/^Edit profile/);
  return app;
}

async function saveTreatmentStart(date) {
  await pickValue('Treatment started', date);
  await press('Save');
}

it('shows a changed nickname after saving', async () => {
  await openProfileForm();

  await enterText(NICKNAME_LABEL, 'Sammy');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Edit profile, Sammy' })).toBeOnTheScreen();
});

it.each([
  ['0 wet nights', 0],
  ['7 wet nights', 7],
  ['Not sure', null],
])('stores the baseline "%s"', async (name, baselineWetNightsPerWeek) => {
  const diaries = [{ profile: { baselineWetNightsPerWeek: 5 } }];
  const { database } = await openProfileForm({ diaries });

  await press(name, 'radio');
  await press('Save');

  expect(await database.read(listProfiles)).toMatchObject([{ baselineWetNightsPerWeek }]);
});

it('refuses a treatment start after a recorded night, and names that night', async () => {
  await openProfileForm({ diaries: buildDiaries('2027-01-05', 'DW') });

  await saveTreatmentStart('2027-01-06');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The night of Tue 5 to Wed 6 Jan 2027 is recorded, so treatment cannot start after it',
  );
});

it('accepts a treatment start on the first recorded night', async () => {
  const { database } = await openProfileForm({ diaries: buildDiaries('2027-01-05', 'DW') });

  await saveTreatmentStart('2027-01-05');

  expect(await database.read(listProfiles)).toMatchObject([{ treatmentStart: '2027-01-05' }]);
});

it('asks before closing a changed profile', async () => {
  await openProfileForm();
  await enterText(NICKNAME_LABEL, 'Sammy');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the input when the profile cannot be saved', async () => {
  const app = await openProfileForm();
  await enterText(NICKNAME_LABEL, 'Sammy');
  await failNextWrite(app);

  await press('Save');

  expect(screen.getByRole('alert', { name: /could not be saved/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(NICKNAME_LABEL)).toHaveDisplayValue('Sammy');
});

it('says on the privacy page that the backup is not end-to-end encrypted', async () => {
  await renderApp({ url: '/more/settings' });

  await press(/^Privacy/);

  expect(screen.getByText(/not end-to-end encrypted/)).toBeOnTheScreen();
});

it('shows the version on the About page', async () => {
  await renderApp({ url: '/more/about' });

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('leads to Delete all data', async () => {
  await renderApp({ url: '/more/settings' });

  await press('Delete all data');

  expect(screen).toHavePathname('/delete-data');
});
