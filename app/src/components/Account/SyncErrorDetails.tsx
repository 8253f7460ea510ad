import { ENTRY_LABELS } from '@katori/core/export/diaryImport';
import { type ReactElement, useMemo } from 'react';
import { formatRelativeDate } from '../../helpers/date.helper';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTables } from '../../hooks/useTables';
import { useToday } from '../../hooks/useToday';
import { defineQueueTable } from '../../storage/tableDefinitions';
import { selectIndex } from '../../store/selectors';
import { Notice } from '../Notice';

/** Shows why the last sync failed, or why the server refused the first rejected row. */
export function SyncErrorDetails(): ReactElement | null {
  const { errorMessage } = useSyncStatus();
  const today = useToday();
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
  const { collection, data } = rejectedEntry.row;
  const dateSuffix = data && 'date' in data ? ` (${formatRelativeDate(data.date, today)})` : '';
  return (
    <Notice
      tone="warning"
      title={`${ENTRY_LABELS[collection]} not accepted${dateSuffix}`}
      message={`Edit or delete it, or sync again later.\nReason: ${rejectedEntry.error}`}
    />
  );
}
