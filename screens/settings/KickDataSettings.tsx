import { useState, type ReactElement } from 'react';

import { formatByteCount } from './formatByteCount';
import { RemoveVideosSheet } from './RemoveVideosSheet';
import { useStorageUse } from './useStorageUse';
import { ConfirmSheet, Row, RowGroup, Spinner, Text } from '../../components/ui';
import { formatKicksCsv } from '../../domain/kicks/kickCsv';
import { computeTotals } from '../../domain/progress/kickSummary';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../utils/formatCount';

function SpaceUsedRow(): ReactElement {
  const storageUse = useStorageUse();
  return (
    <Row
      icon="phone-portrait-outline"
      title="Space used"
      subtitle={
        storageUse ? `Videos take ${formatByteCount(storageUse.videoByteCount)}` : 'Measuring…'
      }
      trailing={
        storageUse && (
          <Text variant="strong" isTabular>
            {formatByteCount(storageUse.videoByteCount + storageUse.dataByteCount)}
          </Text>
        )
      }
    />
  );
}

function ExportRow(): ReactElement {
  const { sharing } = useServices();
  const today = useAppStore('device', (state) => state.today);
  const kickCount = useAppStore('kicks', (state) => computeTotals(state.summary).kickCount);
  const readAllDoneKicks = useAppStore('kicks', (state) => state.readAllDoneKicks);
  const csvExport = useAsyncAction(async () => {
    await sharing.shareCsv(formatKicksCsv(await readAllDoneKicks()), `uprights-kicks-${today}.csv`);
  }, 'Your history couldn’t be exported. Try again.');

  return (
    <Row
      icon="share-outline"
      title="Export history as CSV"
      subtitle={
        kickCount === 0
          ? 'No scored kicks yet'
          : `${formatCount(kickCount, 'kick')}, for a spreadsheet`
      }
      trailing={csvExport.isRunning ? <Spinner label="Exporting" size="small" /> : undefined}
      isDisabled={kickCount === 0}
      onPress={csvExport.run}
    />
  );
}

export function KickDataSettings(): ReactElement {
  const deleteAllKicks = useAppStore('kicks', (state) => state.deleteAllKicks);
  const [openSheet, setOpenSheet] = useState<'remove_videos' | 'delete_all' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup title="Kicks on this phone">
        <SpaceUsedRow />
        <Row
          icon="film-outline"
          title="Remove old videos"
          subtitle="Frees space and keeps the scores"
          onPress={() => setOpenSheet('remove_videos')}
        />
        <ExportRow />
        <Row
          isDestructive
          icon="trash-outline"
          title="Delete all local analyses"
          onPress={() => setOpenSheet('delete_all')}
        />
      </RowGroup>
      <RemoveVideosSheet isVisible={openSheet === 'remove_videos'} onClose={closeSheet} />
      <ConfirmSheet
        isVisible={openSheet === 'delete_all'}
        title="Delete all local analyses?"
        message="This removes every kick and saved recording from this phone for good, with their videos and scores. Your plan, your account and your subscription stay."
        confirmLabel="Delete all"
        onConfirm={deleteAllKicks}
        successMessage="All local analyses deleted"
        failureMessage="Your analyses couldn’t be deleted. Try again."
        onClose={closeSheet}
      />
    </>
  );
}
