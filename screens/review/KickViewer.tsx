import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AngleReadouts } from './AngleReadouts';
import { PhaseCue } from './PhaseCue';
import { Card, IconButton } from '../../components/ui';
import { KickPlayer } from '../../components/viewer/KickPlayer';
import { PlaybackControls } from '../../components/viewer/PlaybackControls';
import { useTimeline } from '../../components/viewer/useTimeline';
import { useViewportHeight } from '../../components/viewer/useViewportHeight';
import { VideoCaption } from '../../components/viewer/VideoCaption';
import type { KickAnalysis } from '../../schemas/analysis';
import type { CheckResult } from '../../schemas/result';
import { formatSeconds } from '../../utils/formatTime';

/** The header, the controls, the angles, and the cue or the status notice. */
const RESERVED_HEIGHT = 460;

interface KickViewerProps {
  analysis: KickAnalysis;
  videoUri: string | null;
  /** Undefined until the kick is scored. */
  checks: CheckResult[] | undefined;
}

export function KickViewer({ analysis, videoUri, checks }: KickViewerProps): ReactElement {
  const timeline = useTimeline(analysis);
  const { tMs, angles, phase } = timeline.frame;
  const [isZoomed, setIsZoomed] = useState(true);
  const height = useViewportHeight(RESERVED_HEIGHT);

  return (
    <View className="gap-3">
      <View>
        <View>
          <KickPlayer
            label="Your kick, with its skeleton"
            analysis={analysis}
            videoUri={videoUri}
            timeline={timeline}
            height={height}
            isZoomed={isZoomed}
          />
          <View className="absolute inset-x-2 top-2 flex-row items-start justify-between gap-2">
            <VideoCaption
              text={
                videoUri === null ? 'The video is no longer on this phone' : formatSeconds(tMs, 2)
              }
            />
            <IconButton
              icon={isZoomed ? 'contract' : 'expand'}
              label={isZoomed ? 'Show the whole picture' : 'Zoom to the kicker'}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </View>
        </View>
        <PlaybackControls analysis={analysis} timeline={timeline} hasVideo={videoUri !== null} />
      </View>
      <Card isPadded={false}>
        <AngleReadouts angles={angles} />
        {checks && phase && <PhaseCue phase={phase} checks={checks} />}
      </Card>
    </View>
  );
}
