import { act, screen } from '@testing-library/react-native';
import { buildNightRecord } from '@/test/builders';
import { readNightRecord } from '@/test/diaries';
import { enterText, press, renderApp } from '@/test/renderApp';

const url = '/check-in';
const diaries = [{ nightRecords: [buildNightRecord({ nightDate: '2027-01-05', note: 'Stored' })] }];

async function changeNight(nightDate) {
  await press(/^Change night/);
  await enterText('Evening of the night', nightDate);
  await press('Done');
}

it('opens on tonight from 15:00 when no date is given', async () => {
  await renderApp({ url, now: '2027-01-11T15:00' });

  expect(
    screen.getByRole('button', { name: 'Change night, Mon 11 to Tue 12 Jan' }),
  ).toBeOnTheScreen();
});

it('saves the displayed date when 15:00 passes with the form open', async () => {
  const app = await renderApp({ url, now: '2027-01-11T14:58' });
  await press('Dry', 'radio');
  await act(() => jest.advanceTimersByTimeAsync(4 * 60_000));

  await press('Save');

  expect(await readNightRecord(app, '2027-01-10')).toMatchObject({ outcome: 'dry' });
});

it('records tonight as dry after confirmation', async () => {
  const app = await renderApp({ url, now: '2027-01-11T21:00' });
  await press('Dry', 'radio');
  await press('Save');

  await press('Record as dry');

  expect(await readNightRecord(app, '2027-01-11')).toMatchObject({ outcome: 'dry' });
});

it('loads the record of a night that the date is changed to', async () => {
  await renderApp({ url, diaries });

  await changeNight('2027-01-05');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stored');
});

it('asks before replacing typed input with a record', async () => {
  await renderApp({ url, diaries });
  await enterText('Note', 'Typed');

  await changeNight('2027-01-05');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('carries typed input to another unrecorded night', async () => {
  const app = await renderApp({ url, diaries });
  await press('Dry', 'radio');
  await enterText('Note', 'Typed');

  await changeNight('2027-01-07');
  await press('Save');

  expect(await readNightRecord(app, '2027-01-07')).toMatchObject({ outcome: 'dry', note: 'Typed' });
});

it.each(['2026-12-31', '2027-01-12', '2027-01-0x'])('refuses a link to %s', async (nightDate) => {
  await renderApp({ url: `${url}?nightDate=${nightDate}` });

  expect(screen.getByText('That night is outside the diary')).toBeOnTheScreen();
});

it('confirms the save of an earlier night', async () => {
  await renderApp({ url: `${url}?nightDate=2027-01-02`, diaries });
  await press('Dry', 'radio');

  await press('Save');

  expect(screen.getByText('Night saved')).toBeOnTheScreen();
});
