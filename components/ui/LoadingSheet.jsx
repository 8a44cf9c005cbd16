import { QueryState } from './QueryState';
import { Sheet } from './Sheet';

/** Stands in for a sheet while one of `queries` is loading or has failed. Takes the props of Sheet. */
export function LoadingSheet({ queries, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <QueryState queries={queries}>{() => null}</QueryState>
    </Sheet>
  );
}
