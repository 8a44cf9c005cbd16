import { act, screen } from '@testing-library/react-native';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { buildMedicatedDiaries, chooseMenuAction, pickDate } from '@/test/medications';
import { enterText, press, renderApp, waitUntilSettled } from '@/test/renderApp';

const url = '/more/medications';
const diaries = buildMedicatedDiaries('2027-01-01', 'TTTTTTT');

async function changeDose(fromDate, doseText = '240 mcg') {
  await chooseMenuAction('Change dose');
  await enterText('New dose', doseText);
  await pickDate('First night of the new dose', fromDate);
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
  ['has the old dose', diaries, '2027-01-07', /^Check-ins up to 7 Jan 2027 already have/],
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

it('explains that a medication recorded up to its end date has no night to change', async () => {
  await renderApp({
    url,
    diaries: buildMedicatedDiaries('2027-01-11', 'T', { endDate: '2027-01-11' }),
  });

  await chooseMenuAction('Change dose');

  expect(screen.getByText('There are no nights left to change')).toBeOnTheScreen();
});

it('refuses to extend the old entry over the new one', async () => {
  await renderApp({ url, diaries });
  await changeDose('2027-01-08');
  await chooseMenuAction('Edit');

  await press('Clear End date');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already listed from 8 Jan 2027/);
});
