import { changeMealType } from '@katori/core/meals/mealTime';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import type { MealType } from '@katori/core/schemas/common.schemas';
import { useEffect, useRef, useState } from 'react';
import { showUndoToast } from '../helpers/toast.helper';
import { updateMealDraft } from '../store/draftThunks';
import type { MealDraft } from '../types/draft.types';
import { useAppDispatch } from './useAppDispatch';
import { useDiaryClock } from './useDiaryClock';

export interface ReviewDraft {
  draft: MealDraft;
  /** The first item whose amount field holds invalid text. */
  invalidItem: DetectedItem | undefined;
  updateDraft: (changes: Partial<MealDraft>) => void;
  changeType: (type: MealType) => void;
  addItems: (items: DetectedItem[]) => void;
  insertItem: (item: DetectedItem, index: number) => void;
  replaceItem: (item: DetectedItem) => void;
  removeItem: (item: DetectedItem) => void;
  markItemInvalid: (item: DetectedItem) => void;
}

/** Holds the edits of Review. If `isStored`, each edit is also written to the photo's stored draft. */
export function useReviewDraft(initialDraft: MealDraft, isStored: boolean): ReviewDraft {
  const dispatch = useAppDispatch();
  const readClock = useDiaryClock();
  const [draft, setDraft] = useState(initialDraft);
  // Any valid edit replaces the item object, which clears its mark.
  const [invalidItems, setInvalidItems] = useState<DetectedItem[]>([]);

  useEffect(() => {
    if (isStored && draft !== initialDraft) {
      void dispatch(updateMealDraft(draft.id, draft));
    }
  }, [isStored, draft, initialDraft, dispatch]);

  // Undo changes this hook's state, so it cannot work after unmounting.
  const hideUndoToastRef = useRef<() => void>(undefined);
  useEffect(() => () => hideUndoToastRef.current?.(), []);

  function updateItems(getItems: (items: DetectedItem[]) => DetectedItem[]): void {
    setDraft(current => ({ ...current, items: getItems(current.items) }));
  }

  function insertItem(item: DetectedItem, index: number): void {
    updateItems(items => [...items.slice(0, index), item, ...items.slice(index)]);
  }

  function removeItem(item: DetectedItem): void {
    const index = draft.items.indexOf(item);
    updateItems(items => items.filter(({ id }) => id !== item.id));
    hideUndoToastRef.current = showUndoToast(`${item.name} removed`, () => insertItem(item, index));
  }

  return {
    draft,
    invalidItem: draft.items.find(item => invalidItems.includes(item)),
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    changeType: type =>
      setDraft(current => ({ ...current, ...changeMealType(current, type, readClock()) })),
    insertItem,
    addItems: newItems => updateItems(items => [...items, ...newItems]),
    replaceItem: item => updateItems(items => items.map(old => (old.id === item.id ? item : old))),
    removeItem,
    markItemInvalid: item => setInvalidItems(items => [...items, item]),
  };
}
