import { screen } from '@testing-library/react-native';
import { buildNightRecords } from '@/test/builders';
import { DESMOPRESSIN, failNextWrite, readNightRecord } from '@/test/diaries';
import { enterText, openTab, press, renderApp } from '@/test/renderApp';

const ROBIN = { profile: { nickname: 'Robin' } };
const RECORDED_SAM = { nightRecords: buildNightRecords('2027-01-10', 'D') };

const switchToRobin = () => press(/^Robin/, 'radio');

describe('Diaries', () => {
  const renderDiaries = (diaries) => renderApp({ url: '/more/diaries', diaries });

  it('opens an added diary on Today', async () => {
    await renderDiaries([{}]);
    await press(/^Add a diary/);
    await enterText('What should we call you?', 'Robin');

    await press('Add diary');

    expect(screen.getByText('Good morning, Robin')).toBeOnTheScreen();
  });

  it('remembers the open diary after a restart', async () => {
    const { adapters } = await renderDiaries([ROBIN, {}]);
    await switchToRobin();
    screen.unmount();

    await renderApp({ adapters, diaries: [] });

    expect(screen.getByText('Good morning, Robin')).toBeOnTheScreen();
  });

  it('keeps a diary whose removal is cancelled', async () => {
    await renderDiaries([ROBIN, {}]);

    await press('Remove Robin’s diary');
    await press('Cancel');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('opens the remaining diary after the open one is removed', async () => {
    await renderDiaries([ROBIN, {}]);

    await press('Remove Sam’s diary');
    await press('Remove diary');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Robin/);
  });

  it('returns to Setup after the last diary is removed', async () => {
    await renderDiaries([{}]);

    await press('Remove Sam’s diary');
    await press('Remove diary');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('says so and keeps the nights when a removal fails', async () => {
    const app = await renderDiaries([RECORDED_SAM]);
    await failNextWrite(app);

    await press('Remove Sam’s diary');
    await press('Remove diary');

    expect(screen.getByRole('alert', { name: /could not be removed/ })).toBeOnTheScreen();
    expect(await readNightRecord(app)).toMatchObject({ outcome: 'dry' });
  });
});

describe('the switcher on Today', () => {
  it('is absent with one diary', async () => {
    await renderApp();

    expect(screen.queryByLabelText('Diaries')).not.toBeOnTheScreen();
  });

  it('shows who still needs a check-in', async () => {
    await renderApp({ diaries: [ROBIN, {}] });

    await press('Dry');

    expect(screen.getByRole('radio', { name: 'Sam, Checked in' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Robin, Check-in due' })).toBeOnTheScreen();
  });

  it('asks for no check-in before the treatment start', async () => {
    const profile = { nickname: 'Robin', treatmentStart: '2027-01-11' };

    await renderApp({ diaries: [{ profile }, {}] });

    expect(screen.getByRole('radio', { name: 'Robin, Starts tonight' })).toBeOnTheScreen();
  });
});

describe('another person’s diary', () => {
  it('shows none of the nights', async () => {
    await renderApp({ diaries: [ROBIN, RECORDED_SAM] });

    await switchToRobin();

    expect(screen.getByText('No nights recorded yet. Start with last night.')).toBeOnTheScreen();
  });

  it('receives no dose that was ticked before the switch', async () => {
    const { database, profileIds } = await renderApp({
      diaries: [ROBIN, { medications: [DESMOPRESSIN] }],
    });
    await press(/^Desmopressin/, 'checkbox');

    await switchToRobin();
    await press('Dry');

    const nightRecord = await readNightRecord({ database, profileIds: [profileIds[0]] });
    expect(nightRecord.doses).toEqual([]);
  });

  it('shows none of the drafts', async () => {
    await renderApp({ url: '/check-in', now: '2027-01-11T20:00', diaries: [ROBIN, {}] });
    await press('Save');
    expect(screen.getByText('Evening details saved for the morning')).toBeOnTheScreen();

    await switchToRobin();

    expect(screen.getByText('Note drinks and medication at bedtime')).toBeOnTheScreen();
  });

  it('shows none of the badges', async () => {
    await renderApp({ diaries: [ROBIN, RECORDED_SAM] });

    await switchToRobin();
    await openTab('Achievements');

    expect(screen.getByText('Your first check-in earns your first badge.')).toBeOnTheScreen();
  });
});
