import { screen } from '@testing-library/react-native';
import { DESMOPRESSIN, failNextWrite, readNightRecord } from '@/test/diaries';
import { buildMedicatedDiaries, chooseMenuAction, readMedications } from '@/test/medications';
import { enterText, pickValue, press, renderApp } from '@/test/renderApp';

const url = '/more/medications';

async function openAddForm(diaries) {
  const app = await renderApp({ url, diaries });
  await press('Add medication');
  return app;
}

it('lists a medication once it is added', async () => {
  await openAddForm();
  await enterText('Name', '  Oxybutynin ');
  await enterText('Dose (optional)', '1 tablet');
  await press('Evening', 'radio');

  await press('Save');

  expect(screen.getByText('Oxybutynin')).toBeOnTheScreen();
  expect(screen.getByText('1 tablet · Evening')).toBeOnTheScreen();
});

it('adds to the active diary a medicine that another diary also has', async () => {
  const app = await openAddForm([
    { medications: [DESMOPRESSIN] },
    { profile: { nickname: 'Alex' } },
  ]);
  await enterText('Name', 'Desmopressin');

  await press('Save');

  expect(await readMedications(app)).toMatchObject([{ startDate: '2027-01-11' }]);
});

it.each([
  ['a blank name', '  ', 'Enter the name of the medication'],
  ['a 61-character name', 'x'.repeat(61), 'Use 60 characters or fewer'],
])('refuses %s', async (_, name, expectedMessage) => {
  await openAddForm();
  await enterText('Name', name);

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('refuses an end date before the start date', async () => {
  await openAddForm();
  await enterText('Name', 'Oxybutynin');
  await pickValue('End date', '2027-01-10');

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The end date cannot be before the start date',
  );
});

it('clears the end date error when the start date is corrected', async () => {
  await openAddForm();
  await enterText('Name', 'Oxybutynin');
  await pickValue('End date', '2027-01-10');
  await press('Save');

  await pickValue('Start date', '2027-01-05');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('refuses a second entry of a medicine for the same nights', async () => {
  await openAddForm([{ medications: [DESMOPRESSIN] }]);
  await enterText('Name', 'desmopressin');

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already listed from 1 Jan 2027/);
});

it('fills in a suggested name and no dose', async () => {
  await openAddForm();
  await enterText('Name', 'MINIRIN m');

  await press('Use Minirin Melt');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Minirin Melt');
  expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('');
});

describe('when suggestions fail', () => {
  let app;

  beforeEach(async () => {
    app = await openAddForm();
    app.adapters.medicationSuggestions.suggest.mockRejectedValue(new Error('lookup failed'));
    await enterText('Name', 'Desmo');
  });

  it('says that they are unavailable', () => {
    expect(screen.getByText('Suggestions unavailable')).toBeOnTheScreen();
  });

  it('saves the free text', async () => {
    await press('Save');

    expect(await readMedications(app)).toMatchObject([{ name: 'Desmo' }]);
  });
});

it('keeps the input after a failed save', async () => {
  await failNextWrite(await openAddForm());
  await enterText('Name', 'Oxybutynin');

  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oxybutynin');
});

it('asks before discarding input', async () => {
  await openAddForm();
  await enterText('Name', 'Oxybutynin');

  await press('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the snapshots of a renamed medication', async () => {
  const app = await renderApp({ url, diaries: buildMedicatedDiaries('2027-01-10', 'T') });
  await chooseMenuAction('Edit');
  await enterText('Name', 'DesmoMelt');

  await press('Save');

  expect(await readMedications(app)).toMatchObject([{ name: 'DesmoMelt' }]);
  expect((await readNightRecord(app)).doses).toMatchObject([
    { medicationNameSnapshot: 'Desmopressin' },
  ]);
});

it('edits the dose directly while no check-in has it', async () => {
  const app = await renderApp({ url, diaries: [{ medications: [DESMOPRESSIN] }] });
  await chooseMenuAction('Edit');
  await enterText('Dose (optional)', '240 mcg');

  await press('Save');

  expect(await readMedications(app)).toMatchObject([{ doseText: '240 mcg' }]);
});

it('asks for the first night when a recorded dose is edited', async () => {
  await renderApp({ url, diaries: buildMedicatedDiaries('2027-01-10', 'T') });
  await chooseMenuAction('Edit');

  await press('Change dose');

  expect(
    screen.getByRole('button', { name: 'First night of the new dose, Mon 11 to Tue 12 January' }),
  ).toBeOnTheScreen();
});
