import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import { useState } from 'react';
import { showUndoToast } from '../helpers/toast.helper';
import type { MealDraft } from '../types/draft.types';

export interface ReviewDraft {
  draft: MealDraft;
  /** The first item whose amount field holds invalid text. */
  invalidItem: DetectedItem | undefined;
  updateDraft: (changes: Partial<MealDraft>) => void;
  addItems: (items: DetectedItem[]) => void;
  replaceItem: (item: DetectedItem) => void;
  removeItem: (item: DetectedItem) => void;
  markItemInvalid: (item: DetectedItem) => void;
}

/** Holds the edits of Review. Nothing is stored until the meal is saved. */
export function useReviewDraft(initialDraft: MealDraft): ReviewDraft {
  const [draft, setDraft] = useState(initialDraft);
  // Any valid edit replaces the item object, which clears its mark.
  const [invalidItems, setInvalidItems] = useState<DetectedItem[]>([]);

  function updateItems(getItems: (items: DetectedItem[]) => DetectedItem[]): void {
    setDraft(current => ({ ...current, items: getItems(current.items) }));
  }

  function removeItem(item: DetectedItem): void {
    const index = draft.items.indexOf(item);
    updateItems(items => items.filter(({ id }) => id !== item.id));
    showUndoToast(`${item.name} removed`, () =>
      updateItems(items => [...items.slice(0, index), item, ...items.slice(index)]),
    );
  }

  return {
    draft,
    invalidItem: draft.items.find(item => invalidItems.includes(item)),
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    addItems: newItems => updateItems(items => [...items, ...newItems]),
    replaceItem: item => updateItems(items => items.map(old => (old.id === item.id ? item : old))),
    removeItem,
    markItemInvalid: item => setInvalidItems(items => [...items, item]),
  };
}
