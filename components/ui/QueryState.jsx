import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

/**
 * Shows the loading or error state of `queries`, or else calls `children` with the data of each.
 *
 * @param {{ queries: import('@tanstack/react-query').UseQueryResult[], children: Function }} props
 */
export function QueryState({ queries, children }) {
  const failedQueries = queries.filter((query) => query.isError);

  if (failedQueries.length > 0) {
    return (
      <StateMessage
        icon={CircleAlert}
        tone="accent"
        title="This could not be loaded"
        message="Morrow could not read the diary just now. Nothing has been changed."
      >
        <Button
          label="Try again"
          variant="soft"
          onPress={() => failedQueries.forEach((query) => query.refetch())}
        />
      </StateMessage>
    );
  }
  if (queries.some((query) => query.isPending)) {
    return (
      <View accessible role="progressbar" aria-label="Loading" className="gap-3">
        <View className="h-44 rounded-3xl bg-muted" />
        <View className="h-24 rounded-3xl bg-muted" />
        <View className="h-24 rounded-3xl bg-muted" />
      </View>
    );
  }
  return children(...queries.map((query) => query.data));
}
