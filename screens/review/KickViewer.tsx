import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { AngleReadouts } from './AngleReadouts';
import { FlightButton } from './FlightButton';
import { PhaseCue } from './PhaseCue';
import { Card, IconButton } from '../../components/ui';
import { KickPlayer } from '../../components/viewer/KickPlayer';
import { PlaybackControls } from '../../components/viewer/PlaybackControls';
import { useTimeline } from '../../components/viewer/useTimeline';
import { useViewportHeight } from '../../components/viewer/useViewportHeight';
import { VideoCaption } from '../../components/viewer/VideoCaption';
import type { ViewportFraming } from '../../components/viewer/videoLayout';
import type { KickAnalysis } from '../../schemas/analysis';
import type { CheckResult } from '../../schemas/result';
import { formatSeconds } from '../../utils/formatTime';

/** The header, the score, the controls and the angles. */
const RESERVED_HEIGHT = 425;
/** The replay of the flight starts this long before contact. */
const FLIGHT_LEAD_MS = 600;
/** After this long, the swing is over and the picture cuts to the ball. */
const SWING_END_AFTER_CONTACT_MS = 500;

export interface KickViewerHandle {
  /** Pauses on the frame at `tMs`. */
  showTime(tMs: number): void;
}

interface KickViewerProps {
  ref: Ref<KickViewerHandle>;
  analysis: KickAnalysis;
  videoUri: string | null;
  /** Undefined until the kick is scored. */
  checks: CheckResult[] | undefined;
  /** Names the button that replays the ball's flight. */
  flightLabel: string;
}

export function KickViewer({
  ref,
  analysis,
  videoUri,
  checks,
  flightLabel,
}: KickViewerProps): ReactElement {
  const timeline = useTimeline(analysis);
  const { frame, actions } = timeline;
  /** Null until the user chooses. */
  const [chosenFraming, setChosenFraming] = useState<ViewportFraming | null>(null);
  const [isReplayingFlight, setIsReplayingFlight] = useState(false);
  if (isReplayingFlight && timeline.mode !== 'playing') setIsReplayingFlight(false);
  const height = useViewportHeight(RESERVED_HEIGHT);
  const { ballTrack, eventsMs } = analysis;
  const isInFlight = ballTrack && frame.tMs > eventsMs.contact + SWING_END_AFTER_CONTACT_MS;
  const framing = chosenFraming ?? (isInFlight || isReplayingFlight ? 'flight' : 'kicker');
  const isZoomed = framing === 'kicker';

  useImperativeHandle(ref, () => ({ showTime: actions.pauseAtTime }), [actions]);

  function showFlight(): void {
    setChosenFraming(null);
    setIsReplayingFlight(true);
    if (videoUri === null) actions.stepFrames(Infinity);
    else actions.playFromTime(eventsMs.contact - FLIGHT_LEAD_MS);
  }

  return (
    <View className="gap-3">
      <View>
        <View>
          <KickPlayer
            label={`Your kick, with its skeleton${ballTrack ? ' and the ball’s path' : ''}`}
            analysis={analysis}
            videoUri={videoUri}
            timeline={timeline}
            height={height}
            framing={framing}
          />
          {ballTrack && timeline.mode !== 'playing' && (
            <View className="absolute left-2 top-2">
              <FlightButton label={flightLabel} onPress={showFlight} />
            </View>
          )}
          <View className="absolute right-2 top-2">
            <IconButton
              icon={isZoomed ? 'contract' : 'expand'}
              label={isZoomed ? 'Zoom out' : 'Zoom to the kicker'}
              onPress={() => setChosenFraming(isZoomed ? 'flight' : 'kicker')}
            />
          </View>
          <View className="absolute inset-x-2 bottom-2 flex-row">
            <VideoCaption
              text={
                videoUri === null
                  ? 'The video is no longer on this phone'
                  : formatSeconds(frame.tMs, 2)
              }
            />
          </View>
        </View>
        <PlaybackControls analysis={analysis} timeline={timeline} hasVideo={videoUri !== null} />
      </View>
      <Card isPadded={false}>
        <AngleReadouts frame={frame} isLeanSigned={analysis.engineVersion !== undefined} />
        {checks && frame.phase && <PhaseCue phase={frame.phase} checks={checks} />}
      </Card>
    </View>
  );
}
