import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import { ReportCard } from './ReportCard';
import { Button, FontScaleLimit, IconButton, Sheet, Text } from '../../components/ui';
import { useServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { KickDetails } from '../../hooks/useKickDetails';

/** Opens a sheet that previews the report card, and shares it or the clip. */
export function ShareButton({ details }: { details: KickDetails }): ReactElement | null {
  const { kick, analysis, result, videoUri } = details;
  const { sharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const cardRef = useRef<View>(null);
  const baseName = `uprights-kick-${kick.localDate}-${kick.localTime.slice(0, 5).replace(':', '')}`;
  const shareCard = useAsyncAction(
    () => sharing.shareViewImage(cardRef, `${baseName}.png`),
    'The report card couldn’t be shared.',
  );
  const shareClip = useAsyncAction(
    (uri: string) => sharing.shareVideo(uri, `${baseName}.mp4`),
    'The clip couldn’t be shared.',
  );
  const hasCard = result !== null && analysis !== null;

  if (!hasCard && videoUri === null) return null;
  return (
    <>
      <IconButton icon="share-outline" label="Share" onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title="Share this kick"
        onClose={() => setIsOpen(false)}
        footer={
          <>
            {hasCard && (
              <Button
                label="Share report card"
                icon="image-outline"
                isBusy={shareCard.isRunning}
                onPress={shareCard.run}
              />
            )}
            {videoUri !== null && (
              <Button
                variant="outlined"
                label="Share clip"
                icon="videocam-outline"
                isBusy={shareClip.isRunning}
                onPress={() => shareClip.run(videoUri)}
              />
            )}
          </>
        }
      >
        {hasCard ? (
          // The image has one layout, whatever the sender's text size.
          <FontScaleLimit maxScale={1}>
            <ReportCard ref={cardRef} kick={kick} result={result} analysis={analysis} />
          </FontScaleLimit>
        ) : (
          <Text color="secondary">This kick has no report card yet. You can share its clip.</Text>
        )}
      </Sheet>
    </>
  );
}
