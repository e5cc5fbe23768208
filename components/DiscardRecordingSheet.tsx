import type { ReactElement } from 'react';

import { ConfirmSheet } from './ui';
import { listUnclearedKicks } from '../domain/kicks/consent';
import { listRecordingKicks } from '../domain/kicks/recordingKicks';
import { useAppStore, useStores } from '../hooks/useAppContext';
import type { Recording } from '../schemas/recording';
import { discardRecording } from '../state/removal';
import { formatCount } from '../utils/formatCount';

interface DiscardRecordingSheetProps {
  recordings: Recording[];
  isVisible: boolean;
  /** Called before the files are removed, so that a screen which plays one can close first. */
  onConfirm?: () => void;
  onClose: () => void;
}

export function DiscardRecordingSheet({
  recordings,
  onConfirm,
  ...sheetProps
}: DiscardRecordingSheetProps): ReactElement {
  const stores = useStores();
  const days = useAppStore('kicks', (state) => state.days);
  const kickers = useAppStore('kickers', (state) => state.kickers);
  const kicks = recordings.flatMap((recording) => listRecordingKicks(days, recording));
  const unsentCount = listUnclearedKicks(kicks, kickers).length;
  const unsentClause =
    unsentCount > 0 ? `, with ${formatCount(unsentCount, 'kick')} that you haven’t sent` : '';
  const isSingle = recordings.length <= 1;

  async function discardRecordings(): Promise<void> {
    onConfirm?.();
    for (const recording of recordings) await discardRecording(stores, recording);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={isSingle ? 'Discard this video?' : `Discard ${recordings.length} videos?`}
      message={`${isSingle ? 'It' : 'They'} will be removed from Uprights${unsentClause}. Your ${unsentCount > 0 ? 'other' : 'analysed'} kicks stay, and so does anything in your photo library.`}
      confirmLabel={isSingle ? 'Discard video' : 'Discard videos'}
      onConfirm={discardRecordings}
      successMessage={isSingle ? 'Video discarded' : 'Videos discarded'}
      failureMessage="The video couldn’t be discarded. Try again."
    />
  );
}
