import type { CoachMessage } from '@katori/core/schemas/coachMessage.schemas';
import { useCallback, useMemo, useState } from 'react';
import { useEntities } from './useEntities';
import { usePartitions } from './usePartitions';
import type { LoadState } from './useTables';

const MONTHS_PER_PAGE = 2;

interface CoachMessages extends LoadState {
  messages: CoachMessage[];
  hasOlderMessages: boolean;
  loadOlderMessages(): void;
}

/** Returns the messages of the latest months that have any, oldest first. */
export function useCoachMessages(): CoachMessages {
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const allPartitions = usePartitions('coachMessages');
  const partitions = useMemo(() => allPartitions.slice(-monthCount), [allPartitions, monthCount]);
  const { entities, ...loadState } = useEntities('coachMessages', partitions);
  const messages = useMemo(
    () =>
      [...entities].sort(
        (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
      ),
    [entities],
  );
  const loadOlderMessages = useCallback(
    () => setMonthCount(partitions.length + MONTHS_PER_PAGE),
    [partitions.length],
  );
  const hasOlderMessages = allPartitions.length > monthCount;
  return { messages, hasOlderMessages, loadOlderMessages, ...loadState };
}
