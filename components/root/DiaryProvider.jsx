import { FREE_SPACE_ADVICE } from '@/constants/messages';
import { DatabaseContext } from '@/context/DatabaseContext';
import { ProfilesContext } from '@/context/ProfilesContext';
import { NewerDatabaseError } from '@/db/migrations';
import { useProfileSelection } from '@/hooks/useProfileSelection';
import { useAreFontsSettled, useDatabaseQuery } from '@/hooks/useStartup';
import { FailureScreen } from './FailureScreen';

function OpenFailureScreen({ query }) {
  return (
    <FailureScreen
      title="Your diary could not be opened"
      message={
        query.error instanceof NewerDatabaseError
          ? 'It was saved by a newer version of Morrow. Update the app to open it. Nothing has been deleted.'
          : `Nothing has been deleted. ${FREE_SPACE_ADVICE}`
      }
      onRetry={() => query.refetch()}
    />
  );
}

function ProfilesProvider({ children }) {
  const selectionQuery = useProfileSelection();

  if (selectionQuery.isLoadingError) return <OpenFailureScreen query={selectionQuery} />;
  if (selectionQuery.isPending) return null;
  return <ProfilesContext value={selectionQuery.data}>{children}</ProfilesContext>;
}

/** Renders nothing, under the splash screen, until the fonts, database and profiles are ready. */
export function DiaryProvider({ children }) {
  const areFontsSettled = useAreFontsSettled();
  const databaseQuery = useDatabaseQuery();

  if (!areFontsSettled || databaseQuery.isPending) return null;
  if (databaseQuery.isError) return <OpenFailureScreen query={databaseQuery} />;
  return (
    <DatabaseContext value={databaseQuery.data}>
      <ProfilesProvider>{children}</ProfilesProvider>
    </DatabaseContext>
  );
}
