import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { RemoveVideosSheet } from './RemoveVideosSheet';
import { useStorageUse } from './useStorageUse';
import { ConfirmSheet, Row, RowGroup, Spinner, Text } from '../../components/ui';
import { listDoneKicks, listKicks } from '../../domain/kicks/kickLists';
import { useAppStore, useServices, useStores } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKickers } from '../../hooks/useKicker';
import { exportKicksCsv } from '../../repositories/exportKicksCsv';
import { deleteAllAnalyses } from '../../state/removal';
import { formatByteCount } from '../../utils/formatByteCount';
import { formatCount } from '../../utils/formatCount';

const LOADING_SUBTITLE = 'Counting your kicks…';

interface TotalRowProps {
  isHistoryLoaded: boolean;
}

function SpaceUsedRow({ isHistoryLoaded }: TotalRowProps): ReactElement {
  const { videoByteCount, dataByteCount } = useStorageUse();
  return (
    <Row
      icon="phone-portrait-outline"
      title="Space used"
      subtitle={
        isHistoryLoaded ? `Videos take ${formatByteCount(videoByteCount)}` : LOADING_SUBTITLE
      }
      trailing={
        isHistoryLoaded && (
          <Text variant="strong" isTabular>
            {formatByteCount(videoByteCount + dataByteCount)}
          </Text>
        )
      }
    />
  );
}

function ExportRow({ isHistoryLoaded }: TotalRowProps): ReactElement {
  const { fileStore, sharing } = useServices();
  const today = useAppStore('device', (state) => state.today);
  const kickCount = useAppStore('kicks', (state) => listDoneKicks(listKicks(state.days)).length);
  const waitForHistory = useAppStore('kicks', (state) => state.waitForHistory);
  const kickers = useKickers();
  const csvExport = useAsyncAction(async () => {
    const kicks = listDoneKicks(listKicks(await waitForHistory()));
    const csv = await exportKicksCsv(fileStore, kicks, kickers);
    await sharing.shareCsv(csv, `uprights-kicks-${today}.csv`);
  }, 'Your history couldn’t be exported. Try again.');
  const contents =
    kickCount === 0
      ? 'No scored kicks yet'
      : `${formatCount(kickCount, 'kick')}, for a spreadsheet`;

  return (
    <Row
      icon="share-outline"
      title="Export history as CSV"
      subtitle={isHistoryLoaded ? contents : LOADING_SUBTITLE}
      trailing={csvExport.isRunning ? <Spinner label="Exporting" size="small" /> : undefined}
      isDisabled={kickCount === 0}
      onPress={csvExport.run}
    />
  );
}

export function KickDataSettings(): ReactElement {
  const navigation = useNavigation();
  const stores = useStores();
  const isHistoryLoaded = useAppStore('kicks', (state) => state.isHistoryLoaded);
  const hasSeveralKickers = useKickers().length > 1;
  const [openSheet, setOpenSheet] = useState<'remove_videos' | 'delete_all' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup title={hasSeveralKickers ? 'Kicks of all kickers' : 'Kicks on this phone'}>
        <SpaceUsedRow isHistoryLoaded={isHistoryLoaded} />
        <Row
          icon="film-outline"
          title="Remove old videos"
          subtitle="Frees space and keeps the scores"
          isDisabled={!isHistoryLoaded}
          onPress={() => setOpenSheet('remove_videos')}
        />
        <Row
          icon="archive-outline"
          title="Backup and restore"
          subtitle="Keep a copy, or move to a new phone"
          onPress={() => navigation.navigate('Backup')}
        />
        <ExportRow isHistoryLoaded={isHistoryLoaded} />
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
        title={`Delete all local analyses${hasSeveralKickers ? ' of every kicker' : ''}?`}
        message="This removes every kick and saved recording from this phone for good, with their videos and scores. Your plan, your account and your subscription stay."
        confirmLabel="Delete all"
        onConfirm={() => deleteAllAnalyses(stores)}
        successMessage="All local analyses deleted"
        failureMessage="Your analyses couldn’t be deleted. Try again."
        onClose={closeSheet}
      />
    </>
  );
}
