import { useState } from 'react';

import type { PracticeEntry } from '../../domain/practice/entries';
import { useStoresWithServices } from '../../hooks/useAppContext';
import { useFailureHandler } from '../../hooks/useFailureHandler';
import type { KickSpot } from '../../schemas/kick';
import type { OutcomeResult } from '../../schemas/terms';
import { deleteEntries, saveOutcome, saveSpot } from '../../state/practice/entryEdits';

/** Saves are queued, so that a quick run of corrections loses none. */
export interface EntryEditor {
  entries: PracticeEntry[];
  selectedEntries: PracticeEntry[];
  /** The entries whose spot is open for editing. */
  spotEntries: PracticeEntry[];
  toggleEntry(entry: PracticeEntry): void;
  selectAll(): void;
  clearSelection(): void;
  saveOutcome(entries: PracticeEntry[], outcome: OutcomeResult): void;
  /** An empty list ends the edit. */
  editSpot(entries: PracticeEntry[]): void;
  saveSpot(entries: PracticeEntry[], changes: Partial<KickSpot>): void;
  deleteSelection(): Promise<void>;
}

/** A picker shows the value that all of `entries` share, and one tap changes them all. */
export interface PickerProps {
  entries: PracticeEntry[];
  /** For a screen reader, such as "Kick 3". */
  subject: string;
  editor: EntryEditor;
}

export function useEntryEditor(entries: PracticeEntry[]): EntryEditor {
  const context = useStoresWithServices();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [spotEntries, editSpot] = useState<PracticeEntry[]>([]);
  const handleFailure = useFailureHandler(
    'The change couldn’t be saved. Free up some space and try again.',
  );
  const selectedEntries = entries.filter(({ id }) => selectedIds.includes(id));

  return {
    entries,
    selectedEntries,
    spotEntries,
    editSpot,
    toggleEntry: ({ id }) =>
      setSelectedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    selectAll: () => setSelectedIds(entries.map(({ id }) => id)),
    clearSelection: () => setSelectedIds([]),
    saveOutcome: (targets, outcome) =>
      void saveOutcome(context, targets, outcome).catch(handleFailure),
    saveSpot: (targets, changes) => void saveSpot(context, targets, changes).catch(handleFailure),
    deleteSelection: () => deleteEntries(context, selectedEntries),
  };
}
