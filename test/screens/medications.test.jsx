import { act, screen } from '@testing-library/react-native';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { DESMOPRESSIN, failNextWrite } from '@/test/diaries';
import { buildMedicatedDiaries, chooseMenuAction, readMedications } from '@/test/medications';
import { pickValue, press, renderApp, waitUntilSettled } from '@/test/renderApp';

const url = '/more/medications';
const diaries = buildMedicatedDiaries('2027-01-07', 'TTTN');

async function deleteMedication() {
  await chooseMenuAction('Delete');
  await press('Delete medication');
}

it.each([
  ['Taking now', {}],
  ['Not started yet', { startDate: '2027-01-12' }],
  ['Stopped', { endDate: '2027-01-10' }],
])('lists a medication under "%s" by its dates', async (name, overrides) => {
  await renderApp({ url, diaries: [{ medications: [{ ...DESMOPRESSIN, ...overrides }] }] });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('shows the fluid rule on a brand of desmopressin', async () => {
  await renderApp({ url, diaries: [{ medications: [{ ...DESMOPRESSIN, name: 'DesmoMelt' }] }] });

  expect(screen.getByText(/only sips of drink from 1 hour before/)).toBeOnTheScreen();
});

it('shows no percentage without a recorded night', async () => {
  await renderApp({ url, diaries: [{ medications: [DESMOPRESSIN] }] });

  expect(screen.getByText(/^No recorded nights yet/)).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('counts the nights that have no dose row', async () => {
  await renderApp({ url, diaries: buildMedicatedDiaries('2027-01-07', '??TT') });

  expect(screen.getByText(/^Includes 2 nights/)).toBeOnTheScreen();
});

it('counts the latest 90 nights of a longer history', async () => {
  const overrides = { startDate: '2026-10-03' };
  await renderApp({
    url,
    diaries: buildMedicatedDiaries('2026-10-03', 'T'.repeat(100), overrides),
  });

  expect(
    screen.getByText('Taken on 90 of 90 recorded nights in the last 90 days'),
  ).toBeOnTheScreen();
});

it('recounts adherence after the start date is corrected', async () => {
  await renderApp({ url, diaries });
  await chooseMenuAction('Edit');

  await pickValue('Start date', '2027-01-09');
  await press('Save');

  expect(screen.getByText('Taken on 1 of 2 recorded nights')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

it('stops a medication after last night by default', async () => {
  await renderApp({ url, diaries });
  await chooseMenuAction('Stop');

  await press('Save');

  expect(screen.getByRole('heading', { name: 'Stopped' })).toBeOnTheScreen();
  expect(screen.getByText('1 Jan 2027 to 10 Jan 2027')).toBeOnTheScreen();
});

it('stops a medication that starts tonight after that night', async () => {
  const medications = [{ ...DESMOPRESSIN, startDate: '2027-01-11' }];
  const app = await renderApp({ url, diaries: [{ medications }] });
  await chooseMenuAction('Stop');

  await press('Save');

  expect(await readMedications(app)).toMatchObject([{ endDate: '2027-01-11' }]);
});

it('acceptance check 8: a past check-in shows the name of a deleted medication', async () => {
  await renderApp({ url, diaries });

  await deleteMedication();
  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  act(() => openCheckIn('2027-01-08'));
  await waitUntilSettled();

  expect(screen.getByRole('checkbox', { name: 'Desmopressin taken, 120 mcg' })).toBeChecked();
});

it('keeps a medication whose deletion is cancelled', async () => {
  const app = await renderApp({ url, diaries });
  await chooseMenuAction('Delete');

  await press('Cancel');

  expect(await readMedications(app)).toHaveLength(1);
});

it('reports a failed deletion', async () => {
  await failNextWrite(await renderApp({ url, diaries }));

  await deleteMedication();

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be deleted/);
});

describe('with two diaries', () => {
  const twoDiaries = [...diaries, { profile: { nickname: 'Alex' } }];

  it('lists no medication of the other diary', async () => {
    await renderApp({ url, diaries: twoDiaries });

    expect(screen.getByText('Alex’s diary')).toBeOnTheScreen();
    expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  });

  it.each(['/medication', '/change-dose', '/stop-medication'])(
    'does not open a medication of the other diary at %s',
    async (pathname) => {
      await renderApp({ url: `${pathname}?id=${DESMOPRESSIN.id}`, diaries: twoDiaries });

      expect(screen.getByText('That medication is not in this diary')).toBeOnTheScreen();
    },
  );
});
