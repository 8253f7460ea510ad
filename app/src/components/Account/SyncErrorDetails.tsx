import { type ReactElement, useMemo } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTables } from '../../hooks/useTables';
import { defineQueueTable } from '../../storage/tableDefinitions';
import { selectIndex } from '../../store/selectors';
import { Notice } from '../Notice';

/** Shows why the last sync failed, or why the server refused the first rejected row. */
export function SyncErrorDetails(): ReactElement | null {
  const { errorMessage } = useSyncStatus();
  const partition = useAppSelector(
    state => selectIndex(state).find(entry => entry.errorCount)?.partition,
  );
  const queues = useMemo(() => (partition ? [defineQueueTable(partition)] : []), [partition]);
  const rejectedEntry = useTables(queues).records.find(entry => entry.error !== null);

  if (errorMessage !== null) {
    return <Notice tone="warning" message={errorMessage} />;
  }
  if (!rejectedEntry) {
    return null;
  }
  const { data } = rejectedEntry.row;
  const subject = data && 'date' in data ? `An entry dated ${data.date}` : 'A change';
  return (
    <Notice
      tone="warning"
      title={`${subject} was refused`}
      message={`${rejectedEntry.error} Edit or delete it, or sync again later.`}
    />
  );
}
