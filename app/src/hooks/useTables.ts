import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { TableDefinition } from '../storage/tableDefinitions';
import { observeTables } from '../store/databaseThunks';
import { selectTable } from '../store/selectors';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

export interface LoadState {
  isLoading: boolean;
  /** True when storage could not be read. */
  hasError: boolean;
  reload(): void;
}

/** Loads tables on demand and returns their records in order. `definitions` must be memoised. */
export function useTables<Item>(
  definitions: TableDefinition<Item>[],
): LoadState & { records: Item[] } {
  const dispatch = useAppDispatch();
  const tables = useAppSelector(
    state => definitions.map(definition => selectTable(state, definition)),
    shallowEqual,
  );
  const [failedDefinitions, setFailedDefinitions] = useState<TableDefinition<Item>[]>();
  const isLoaded = !tables.includes(undefined);
  const hasError = !isLoaded && failedDefinitions === definitions;
  const isLoading = !isLoaded && !hasError;

  useEffect(() => {
    if (isLoading) {
      dispatch(observeTables(definitions)).catch(() => setFailedDefinitions(definitions));
    }
  }, [definitions, dispatch, isLoading]);

  const records = useMemo(() => tables.flatMap(table => table ?? []), [tables]);
  const reload = useCallback(() => setFailedDefinitions(undefined), []);
  return { records, isLoading, hasError, reload };
}
