import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import { SummaryImage } from './SummaryImage';
import { Button, FontScaleLimit, Sheet } from '../../components/ui';
import type { PracticeSummary } from '../../domain/practice/summary';
import { useServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Opens a sheet that previews the image, and shares it. */
export function ShareSummaryButton({ summary }: { summary: PracticeSummary }): ReactElement {
  const { sharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const imageRef = useRef<View>(null);
  const { run, isRunning } = useAsyncAction(
    () => sharing.shareViewImage(imageRef, `uprights-practice-${summary.entries[0].localDate}.png`),
    'The summary couldn’t be shared.',
  );

  return (
    <>
      <Button label="Share summary" icon="share-outline" onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title="Share this practice"
        onClose={() => setIsOpen(false)}
        footer={
          <Button label="Share image" icon="image-outline" isBusy={isRunning} onPress={run} />
        }
      >
        {/* The image has one layout, whatever the sender's text size. */}
        <FontScaleLimit maxScale={1}>
          <SummaryImage ref={imageRef} summary={summary} />
        </FontScaleLimit>
      </Sheet>
    </>
  );
}
