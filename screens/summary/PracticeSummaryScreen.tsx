import { useMemo, type ReactElement } from 'react';

import { EntryTable } from './EntryTable';
import { Overview } from './Overview';
import { SelectionBar } from './SelectionBar';
import { ShareSummaryButton } from './ShareSummaryButton';
import { useEntryEditor } from './useEntryEditor';
import { KickerButton } from '../../components/kickers/KickerButton';
import { SpotSheet } from '../../components/SpotSheet';
import { Button, Screen } from '../../components/ui';
import { findLastSpot } from '../../domain/kicks/spots';
import { summarizePractice } from '../../domain/practice/summary';
import { useAppStore } from '../../hooks/useAppContext';
import { usePracticeEntries } from '../../hooks/usePracticeEntries';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateTime } from '../../utils/formatTime';

/** The active kicker's part of a practice. */
export function PracticeSummaryScreen({
  navigation,
  route,
}: ScreenProps<'PracticeSummary'>): ReactElement {
  const { practiceId } = route.params;
  const today = useAppStore('device', (state) => state.today);
  const entries = usePracticeEntries(practiceId);
  const summary = useMemo(() => summarizePractice(entries), [entries]);
  const editor = useEntryEditor(entries);
  const lastEntry = entries.at(-1);

  return (
    <Screen
      title="Practice summary"
      subtitle={lastEntry && formatDateTime(entries[0])}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        editor.selectedEntries.length > 0 ? (
          <SelectionBar editor={editor} />
        ) : (
          lastEntry && <ShareSummaryButton summary={summary} />
        )
      }
    >
      <KickerButton className="mx-5 mb-2" />
      <EntryTable
        entries={entries}
        editor={editor}
        header={<Overview practiceId={practiceId} summary={summary} />}
        footer={
          lastEntry?.localDate === today ? (
            <Button
              variant="outlined"
              label="Add kicks without video"
              icon="add"
              onPress={() => navigation.navigate('Chart', { practiceId: lastEntry.practiceId })}
            />
          ) : null
        }
      />
      <SpotSheet
        isVisible={editor.spotEntries.length > 0}
        spot={findLastSpot([...editor.spotEntries, ...entries])}
        onSave={(spot) => editor.saveSpot(editor.spotEntries, spot)}
        onClose={() => editor.editSpot([])}
      />
    </Screen>
  );
}
