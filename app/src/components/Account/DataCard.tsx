import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/colors';
import { formatCount } from '../../helpers/number.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { type TransferTask, useDataTransfer } from '../../hooks/useDataTransfer';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { syncDiary } from '../../store/syncThunks';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SyncErrorDetails } from './SyncErrorDetails';

const TASK_ROWS: { task: TransferTask; icon: IconName; title: string; description: string }[] = [
  {
    task: 'exportCsv',
    icon: 'table-arrow-right',
    title: 'Export spreadsheet (CSV)',
    description: 'Meals, water and weight, for a dietitian',
  },
  {
    task: 'exportJson',
    icon: 'tray-arrow-up',
    title: 'Export all data (JSON)',
    description: 'A full copy that you can import later',
  },
  {
    task: 'importJson',
    icon: 'tray-arrow-down',
    title: 'Import data',
    description: 'From a Katori JSON export',
  },
];

export function DataCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { isSyncing } = useSyncStatus();
  const syncSummary = useSyncSummary();
  const transfer = useDataTransfer();
  const { runningTask, outcome, selectedImport } = transfer;
  const spinner = <ActivityIndicator color={colors.accent} />;
  const mealCount = selectedImport?.rows.filter(row => row.collection === 'meals').length ?? 0;

  return (
    <Card title="Your data">
      <ListRow
        icon={syncSummary.icon}
        title="Sync now"
        description={syncSummary.message}
        trailing={isSyncing ? spinner : <Icon name="refresh" color="textMuted" />}
        onPress={() => dispatch(syncDiary())}
      />
      {syncSummary.state === 'error' && <SyncErrorDetails />}
      {TASK_ROWS.map(({ task, ...rowProps }) => (
        <ListRow
          key={task}
          {...rowProps}
          trailing={runningTask === task ? spinner : undefined}
          disabled={runningTask !== undefined}
          onPress={() => transfer.startTask(task)}
        />
      ))}
      {outcome && <Notice {...outcome} onDismiss={transfer.dismissOutcome} />}
      {selectedImport && (
        <Dialog
          title="Import this file?"
          message={`It holds a diary with ${formatCount(mealCount, 'meal')}. Entries that your diary lacks are added, even ones you deleted. Where both have an entry, the newer one is kept.`}
          confirmLabel="Import"
          onConfirm={() => transfer.confirmImport(selectedImport)}
          onCancel={transfer.cancelImport}
        />
      )}
    </Card>
  );
}
