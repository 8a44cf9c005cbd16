import { act, screen } from '@testing-library/react-native';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { buildMedicatedDiaries, chooseMenuAction, readMedications } from '@/test/medications';
import { enterText, pickValue, press, renderApp, waitUntilSettled } from '@/test/renderApp';

const url = '/more/medications';
const diaries = buildMedicatedDiaries('2027-01-01', 'TTTTTTT');

async function changeDose(fromDate, doseText = '240 mcg') {
  await chooseMenuAction('Change dose');
  await enterText('New dose', doseText);
  await pickValue('First night of the new dose', fromDate);
  await press('Save');
}

/** Resolves to the checkbox, and fails if the night lists more than one. */
async function openDoseCheckbox(nightDate) {
  act(() => openCheckIn(nightDate));
  await waitUntilSettled();
  return screen.getByRole('checkbox', { name: /^Desmopressin/ });
}

it('keeps the old dose on an earlier night', async () => {
  await renderApp({ url, diaries });
  await changeDose('2027-01-08');

  const checkbox = await openDoseCheckbox('2027-01-05');

  expect(checkbox).toHaveAccessibleName('Desmopressin taken, 120 mcg · Bedtime');
  expect(checkbox).toBeChecked();
});

it('lists only the new dose on its first night', async () => {
  await renderApp({ url, diaries });
  await changeDose('2027-01-08');

  const checkbox = await openDoseCheckbox('2027-01-08');

  expect(checkbox).toHaveAccessibleName('Desmopressin taken, 240 mcg · Bedtime');
});

it.each([
  [
    'precedes the start date',
    buildMedicatedDiaries('2027-01-01', ''),
    '2026-12-31',
    /starts on 1 Jan 2027/,
  ],
  [
    'follows the end date',
    buildMedicatedDiaries('2027-01-01', 'T', { endDate: '2027-01-20' }),
    '2027-01-21',
    /ends on 20 Jan 2027/,
  ],
])('refuses a first night that %s', async (_, seededDiaries, fromDate, expectedMessage) => {
  await renderApp({ url, diaries: seededDiaries });

  await changeDose(fromDate);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('refuses an unchanged dose', async () => {
  await renderApp({ url, diaries });

  await changeDose('2027-01-08', ' 120 mcg ');

  expect(screen.getByRole('alert')).toHaveTextContent('That is the same as the current dose');
});

it('says that a backdated change alters saved check-ins', async () => {
  await renderApp({ url, diaries });
  await chooseMenuAction('Change dose');

  await pickValue('First night of the new dose', '2027-01-06');

  expect(
    screen.getByText(/already saved from 6 Jan 2027 on will show the new dose/),
  ).toBeOnTheScreen();
});

it('starts a stopped medication again as a new entry', async () => {
  const app = await renderApp({
    url,
    diaries: buildMedicatedDiaries('2027-01-01', 'TT', { endDate: '2027-01-02' }),
  });
  await chooseMenuAction('Start again');

  await press('Save');

  expect(await readMedications(app)).toMatchObject([
    { endDate: '2027-01-02' },
    { name: 'Desmopressin', doseText: '120 mcg', startDate: '2027-01-11', endDate: null },
  ]);
});

it('refuses to extend the old entry over the new one', async () => {
  await renderApp({ url, diaries });
  await changeDose('2027-01-08');
  await chooseMenuAction('Edit');

  await press('Clear End date');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already listed from 8 Jan 2027/);
});
