import { renderHook } from '@testing-library/react-native';
import { AdaptersContext } from '@/context/AdaptersContext';
import { createFakeFiles } from '@/test/fakes/files';
import { useSharedFileCleanup } from '../useSharedFileCleanup';

it('removes the files of an earlier launch, but not those shared since', () => {
  const files = createFakeFiles();
  files.contents.set('earlier.csv', '');
  const { rerender } = renderHook(useSharedFileCleanup, {
    wrapper: ({ children }) => <AdaptersContext value={{ files }}>{children}</AdaptersContext>,
  });

  files.contents.set('current.csv', '');
  rerender();

  expect([...files.contents.keys()]).toEqual(['current.csv']);
});
