import { act, screen } from '@testing-library/react-native';
import { EN_GB } from '@/test/builders';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { enterText, press, renderApp } from '@/test/renderApp';

const url = '/more/help';

async function openSupport(regionCode = 'GB') {
  const adapters = createFakeAdapters();
  adapters.localization.getLocale.mockReturnValue({ ...EN_GB, regionCode });
  await renderApp({ url, adapters });
  await press('Support', 'radio');
  return adapters;
}

describe('questions', () => {
  it('starts with the answers collapsed', async () => {
    await renderApp({ url });

    expect(screen.getByRole('button', { name: 'Is it anyone’s fault?' })).toBeCollapsed();
    expect(screen.queryByText(/not something you can control/)).toBeNull();
  });

  it('expands an answer while offline', async () => {
    const adapters = createFakeAdapters();
    adapters.network.setOnline(false);
    await renderApp({ url, adapters });

    await press('Is it anyone’s fault?');

    expect(screen.getByRole('button', { name: 'Is it anyone’s fault?' })).toBeExpanded();
    expect(screen.getByText(/not something you can control/)).toBeOnTheScreen();
  });

  it('lists only the questions that match a search', async () => {
    await renderApp({ url });

    await enterText('Search questions', ' SNORING ');

    expect(screen.getByRole('heading', { name: '1 answer found' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'When should we see a doctor?' })).toBeOnTheScreen();
  });

  it('offers all questions after a search without results', async () => {
    await renderApp({ url });
    await enterText('Search questions', 'zebra');

    await press('Show all questions');

    expect(screen.getByRole('heading', { name: 'About bedwetting' })).toBeOnTheScreen();
  });

  it('opens the warning signs in one tap', async () => {
    await renderApp({ url });

    await press(/^When to get help/);

    expect(screen.getByText('Call your local emergency number if:')).toBeOnTheScreen();
  });

  it('links to the sources', async () => {
    const { adapters } = await renderApp({ url });
    await press('Sources');

    await press(/^NICE/, 'link');

    expect(adapters.links.openWebPage).toHaveBeenCalledWith(
      'https://www.nice.org.uk/guidance/cg111',
    );
  });

  it('names no diary', async () => {
    await renderApp({ url, diaries: [{}, { profile: { nickname: 'Alex' } }] });

    expect(screen.queryByText('Alex’s diary')).toBeNull();
  });
});

describe('support', () => {
  it('lists the region of the phone first', async () => {
    await openSupport('NZ');

    expect(screen.getAllByRole('link').map((link) => link.props.accessibilityLabel)).toEqual([
      'Continence NZ, For all ages',
      'KidsHealth, For children',
    ]);
  });

  it('reaches all 17 organisations from an unlisted region', async () => {
    await openSupport('FR');

    for (const name of [
      'United Kingdom',
      'Ireland',
      'United States',
      'Canada',
      'Australia',
      'New Zealand',
      'International',
    ]) {
      await press(name);
    }

    expect(screen.getAllByRole('link')).toHaveLength(17);
  });

  it('opens an organisation in the in-app browser', async () => {
    const { links } = await openSupport();

    await press(/^ERIC/, 'link');

    expect(links.openWebPage).toHaveBeenCalledWith(
      'https://eric.org.uk/childrens-bladders/bedwetting/',
    );
  });

  it('reports a browser that fails to open', async () => {
    const { links } = await openSupport();
    links.openWebPage.mockRejectedValueOnce(new Error('No matching browser activity found'));

    await press(/^ERIC/, 'link');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The browser could not be opened/);
  });

  it('marks each link "Needs internet" while offline', async () => {
    const { network } = await openSupport();

    act(() => network.setOnline(false));

    expect(screen.getAllByRole('link', { name: /Needs internet/, disabled: true })).toHaveLength(6);
  });

  it('enables the links again on reconnection', async () => {
    const { network } = await openSupport();
    act(() => network.setOnline(false));

    act(() => network.setOnline(true));

    expect(screen.getAllByRole('link', { disabled: false })).toHaveLength(6);
  });

  it('dials a helpline while offline', async () => {
    const { links, network } = await openSupport('AU');
    act(() => network.setOnline(false));

    await press(/^Call the Continence Health Australia helpline/);

    expect(links.dialNumber).toHaveBeenCalledWith('1800 33 00 66');
  });

  it('gives the number when a call cannot start', async () => {
    const { links } = await openSupport('NZ');
    links.dialNumber.mockRejectedValueOnce(new Error('Unable to open URL'));

    await press(/^Call the Continence NZ helpline/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Dial 0800 650 659/);
  });
});
