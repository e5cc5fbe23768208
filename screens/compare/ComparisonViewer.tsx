import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { alignReferencePose, toReferenceTimeMs } from './alignment';
import { ReferencePlayer } from './ReferencePlayer';
import { ChipGroup } from '../../components/ui';
import { KickPlayer } from '../../components/viewer/KickPlayer';
import { PlaybackControls } from '../../components/viewer/PlaybackControls';
import { useTimeline } from '../../components/viewer/useTimeline';
import { useViewportHeight } from '../../components/viewer/useViewportHeight';
import { VideoCaption } from '../../components/viewer/VideoCaption';
import { VIDEO_COLORS } from '../../constants/colors';
import type { KickAnalysis } from '../../schemas/analysis';

/** The header, the two kicks' rows, the choice of view and the controls. */
const RESERVED_HEIGHT = 470;
const VIEW_OPTIONS = [
  { value: false, label: 'Side by side' },
  { value: true, label: 'Overlay' },
];

interface ComparedClip {
  analysis: KickAnalysis;
  videoUri: string | null;
}

interface ComparisonViewerProps {
  clip: ComparedClip;
  reference: ComparedClip;
  referenceLabel: string;
}

/** Two kicks on one scrubber, aligned at contact. */
export function ComparisonViewer({
  clip,
  reference,
  referenceLabel,
}: ComparisonViewerProps): ReactElement {
  const timeline = useTimeline(clip.analysis);
  const [isOverlay, setIsOverlay] = useState(false);
  const height = useViewportHeight(RESERVED_HEIGHT);
  const { tMs } = timeline.frame;

  return (
    <View>
      <ChipGroup
        label="View"
        options={VIEW_OPTIONS}
        selectedValue={isOverlay}
        onSelect={setIsOverlay}
        className="mb-3 gap-2"
        chipClassName="grow"
      />
      <View className="flex-row gap-1">
        <View className="flex-1">
          <KickPlayer
            {...clip}
            label={isOverlay ? 'This kick, with both skeletons' : 'This kick, with its skeleton'}
            timeline={timeline}
            height={height}
            referenceJoints={
              isOverlay ? alignReferencePose(clip.analysis, reference.analysis, tMs) : null
            }
          />
        </View>
        {!isOverlay && (
          <View className="flex-1">
            <ReferencePlayer
              {...reference}
              timeline={timeline}
              timeMs={toReferenceTimeMs(clip.analysis, reference.analysis, tMs)}
              height={height}
            />
          </View>
        )}
        <View className="absolute inset-x-2 top-2 flex-row items-start justify-between gap-2">
          <VideoCaption text="This kick" />
          <VideoCaption
            text={referenceLabel}
            dotColor={isOverlay ? VIDEO_COLORS.reference : undefined}
          />
        </View>
      </View>
      <PlaybackControls
        analysis={clip.analysis}
        timeline={timeline}
        hasVideo={clip.videoUri !== null}
      />
    </View>
  );
}
