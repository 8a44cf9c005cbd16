import { screen } from '@testing-library/react-native';
import { buildNightRecord, buildNightRecords } from '@/test/builders';
import { buildDiaries } from '@/test/diaries';
import { buildDoseChangeDiary } from '@/test/exportDiaries';
import { openTab, pickValue, press, renderApp } from '@/test/renderApp';

const url = '/more/export';
const diaries = buildDiaries('2027-01-07', 'DW-D');
const notedDiaries = [{ nightRecords: [buildNightRecord({ note: 'Sam was camping' })] }];

it('shows the nickname, the range and the totals', async () => {
  await renderApp({ url, diaries });

  for (const text of ['Night diary: Sam', '1 Jan 2027 to 10 Jan 2027', '67% dry', '3 of 10']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows each dose of a dose change', async () => {
  await renderApp({ url, diaries: [buildDoseChangeDiary()] });

  expect(screen.getByText(/120 mcg, bedtime · 1 Jan 2027 to 7 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByText(/240 mcg, bedtime · from 8 Jan 2027/)).toBeOnTheScreen();
});

it('gives a screen reader the date, outcome and dose of a night', async () => {
  await renderApp({ url, diaries: [buildDoseChangeDiary()] });

  expect(screen.getByLabelText('Tue 5 to Wed 6 January, dry, medication taken')).toBeOnTheScreen();
});

it('shows a note as it will be shared without the nickname', async () => {
  await renderApp({ url, diaries: notedDiaries });

  await press('Include nickname', 'switch');

  expect(screen.getByText('[name] was camping')).toBeOnTheScreen();
  expect(screen.queryByText(/Sam/)).toBeNull();
});

it('hides the notes when they are switched off', async () => {
  await renderApp({ url, diaries: notedDiaries });

  await press('Include notes', 'switch');

  expect(screen.queryByText(/camping/)).toBeNull();
});

it('reaches every note through its pages', async () => {
  const nightRecords = buildNightRecords('2026-12-01', 'D'.repeat(21)).map((record, index) => ({
    ...record,
    note: `Entry ${index}`,
  }));
  await renderApp({ url, diaries: [{ profile: { treatmentStart: '2026-12-01' }, nightRecords }] });
  const listNotes = () => screen.getAllByText(/^Entry/).map(({ props }) => props.children);

  const notes = listNotes();
  await press('Next notes');
  notes.push(...listNotes());
  await press('Next notes');
  notes.push(...listNotes());

  expect(notes).toEqual(nightRecords.map(({ note }) => note));
});

it('pages back from the latest month', async () => {
  await renderApp({ url, diaries: [{ ...diaries[0], profile: { treatmentStart: '2026-11-01' } }] });

  await press('Previous month');

  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

it('includes tonight once it has a record', async () => {
  await renderApp({ url, now: '2027-01-10T22:00', diaries });

  expect(screen.getByText('1 Jan 2027 to 10 Jan 2027')).toBeOnTheScreen();
});

it('keeps the latest 2 years of a longer range and says so', async () => {
  await renderApp({ url, diaries: [{ ...diaries[0], profile: { treatmentStart: '2020-01-01' } }] });

  expect(screen.getByText('11 Jan 2025 to 10 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^An export covers up to 2 years/)).toBeOnTheScreen();
});

it('has nothing to share in a range without records', async () => {
  await renderApp({ url, diaries });
  await press('Custom', 'radio');

  await pickValue('Final night', '2027-01-06');

  expect(screen.getByText('No records in this range.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('moves the final night when the first night passes it', async () => {
  await renderApp({ url, diaries });
  await press('Custom', 'radio');
  await pickValue('Final night', '2027-01-06');

  await pickValue('First night', '2027-01-08');

  expect(screen.getByRole('button', { name: 'Final night, 8 January 2027' })).toBeOnTheScreen();
});

describe('with a check-in on another tab', () => {
  async function renderAndCheckIn() {
    const { adapters } = await renderApp({ url, diaries: buildDiaries('2027-01-09', 'W') });
    await openTab('Today');
    const querySpy = jest.spyOn(await adapters.sqlite.openDatabase(), 'getAllAsync');
    await press('Dry');
    return querySpy;
  }

  it('does not read its range while out of focus', async () => {
    const querySpy = await renderAndCheckIn();

    expect(querySpy).not.toHaveBeenCalledWith(expect.anything(), [
      expect.anything(),
      '2027-01-01',
      '2027-01-10',
    ]);
  });

  it('shows the new night on return', async () => {
    await renderAndCheckIn();

    await openTab('More');

    expect(screen.getByText('1 dry, 1 wet')).toBeOnTheScreen();
  });
});
