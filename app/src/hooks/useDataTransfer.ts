import { createDiaryCsv } from '@katori/core/export/diaryCsv';
import { type DiaryImport, ImportError, readDiaryExport } from '@katori/core/export/diaryImport';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { NoticeTone } from '../constants/colors';
import { formatNumber } from '../helpers/number.helper';
import { getErrorMessage } from '../services/ApiError';
import { importDiary, readDiaryEntries, syncBeforeExport } from '../store/transferThunks';
import { useAppDispatch } from './useAppDispatch';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useToday } from './useToday';

export type TransferTask = 'exportCsv' | 'exportJson' | 'importJson';

type Outcome = { tone: NoticeTone; message: string } | undefined;

interface DataTransfer {
  runningTask: TransferTask | undefined;
  outcome: Outcome;
  /** A valid file that awaits the user's confirmation. */
  selectedImport: DiaryImport | undefined;
  startTask(task: TransferTask): void;
  confirmImport(diaryImport: DiaryImport): void;
  cancelImport(): void;
  dismissOutcome(): void;
}

/** Coordinates the exports and the import. */
export function useDataTransfer(): DataTransfer {
  const { api, device } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const today = useToday();
  const [runningTask, setRunningTask] = useState<TransferTask>();
  const [outcome, setOutcome] = useState<Outcome>();
  const [selectedImport, setSelectedImport] = useState<DiaryImport>();

  async function exportCsv(): Promise<Outcome> {
    const contents = createDiaryCsv(await dispatch(readDiaryEntries()));
    const fileName = `katori-diary-${today}.csv`;
    await device.shareSheet.shareFile({ fileName, mimeType: 'text/csv', contents });
    return undefined;
  }

  async function exportJson(): Promise<Outcome> {
    if (!isOnline) {
      const message = 'The full export needs a connection. The spreadsheet works offline.';
      return { tone: 'warning', message };
    }
    const isSynced = await dispatch(syncBeforeExport());
    const contents = await api.exportDiary();
    const fileName = `katori-export-${today}.json`;
    await device.shareSheet.shareFile({ fileName, mimeType: 'application/json', contents });
    const message = "That export leaves out the changes that couldn't sync.";
    return isSynced ? undefined : { tone: 'warning', message };
  }

  async function selectImport(): Promise<Outcome> {
    const document = await device.documentPicker.pickDocument();
    if (document) {
      setSelectedImport(await readDiaryExport(document));
    }
    return undefined;
  }

  async function applyImport(diaryImport: DiaryImport): Promise<Outcome> {
    const rowCount = await dispatch(importDiary(diaryImport));
    const entries = rowCount === 1 ? '1 entry' : `${formatNumber(rowCount)} entries`;
    const message =
      rowCount > 0 ? `Imported ${entries}.` : 'Your diary already has everything in that file.';
    return { tone: 'success', message };
  }

  async function runTask(task: TransferTask, operation: () => Promise<Outcome>): Promise<void> {
    setSelectedImport(undefined);
    setOutcome(undefined);
    setRunningTask(task);
    const result = await operation().catch((error: unknown): Outcome => ({
      tone: 'error',
      message: error instanceof ImportError ? error.message : getErrorMessage(error),
    }));
    setOutcome(result);
    setRunningTask(undefined);
    if (result) {
      AccessibilityInfo.announceForAccessibility(result.message);
    }
  }

  const operations = { exportCsv, exportJson, importJson: selectImport };
  return {
    runningTask,
    outcome,
    selectedImport,
    startTask: task => runTask(task, operations[task]),
    confirmImport: diaryImport => runTask('importJson', () => applyImport(diaryImport)),
    cancelImport: () => setSelectedImport(undefined),
    dismissOutcome: () => setOutcome(undefined),
  };
}
