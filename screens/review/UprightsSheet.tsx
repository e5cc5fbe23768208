import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { UprightsPicker } from './UprightsPicker';
import { addTap, NO_TAPS, toUprights, type UprightTaps } from './uprightTaps';
import { Button, Sheet, Text } from '../../components/ui';
import { Scrubber } from '../../components/viewer/Scrubber';
import { useTimeline } from '../../components/viewer/useTimeline';
import { convertFromContactFrame, convertToContactFrame } from '../../domain/flight/tracer';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import type { KickAnalysis } from '../../schemas/analysis';
import type { BallTrack, Uprights } from '../../schemas/flight';

export interface UprightsSheetProps {
  analysis: KickAnalysis;
  track: BallTrack;
  videoUri: string;
  save: AsyncAction<[Uprights]>;
  onClose: () => void;
}

function getInstruction({ zoomCenter, corners }: UprightTaps): string {
  if (!zoomCenter) return 'Tap the crossbar to zoom in.';
  if (corners.length === 0) return 'Tap one end of the crossbar.';
  return corners.length === 1 ? 'Now tap its other end.' : 'Tap again to move a mark.';
}

export function UprightsSheet({
  analysis,
  track,
  videoUri,
  save,
  onClose,
}: UprightsSheetProps): ReactElement {
  const timeline = useTimeline(analysis);
  const { tMs } = timeline.frame;
  // In the frame at contact, so that the marks follow the posts while the user scrubs.
  const [taps, setTaps] = useState(NO_TAPS);
  const uprights = toUprights(taps);

  return (
    <Sheet
      isVisible
      title="Mark the uprights"
      onClose={onClose}
      footer={
        <Button
          label="Save"
          icon="checkmark"
          isDisabled={!uprights}
          isBusy={save.isRunning}
          onPress={() => uprights && save.run(uprights)}
        />
      }
    >
      <Text variant="strong">{getInstruction(taps)}</Text>
      <View>
        <UprightsPicker
          videoUri={videoUri}
          frameSize={analysis.frameSize}
          timeline={timeline}
          zoomCenter={taps.zoomCenter && convertFromContactFrame(track, taps.zoomCenter, tMs)}
          corners={taps.corners.map((corner) => convertFromContactFrame(track, corner, tMs))}
          onTap={(point) => setTaps(addTap(taps, convertToContactFrame(track, point, tMs)))}
          onReset={() => setTaps(NO_TAPS)}
        />
        <Scrubber frames={analysis.frames} timeline={timeline} />
        <Text variant="caption" color="secondary" className="text-center">
          Slide if someone is in the way.
        </Text>
      </View>
    </Sheet>
  );
}
