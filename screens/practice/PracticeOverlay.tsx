import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PracticeConsentSheet } from './PracticeConsentSheet';
import { Scoreboard } from './Scoreboard';
import { buildScoreboard } from './scoreboardViewModel';
import { FramingOverlay } from '../../components/camera/FramingOverlay';
import { TiltIndicator } from '../../components/camera/TiltIndicator';
import { Button, Notice, Text } from '../../components/ui';
import { VideoCaption } from '../../components/viewer/VideoCaption';
import { PAUSE_WORDING } from '../../domain/practice/pauses';
import { useAppStore } from '../../hooks/useAppContext';
import type { FeedbackState } from '../../state/practice/feedbackStore';
import type { PracticeState } from '../../state/practice/practiceStore';

interface PracticeOverlayProps {
  practice: PracticeState;
  feedback: FeedbackState;
  onResume: () => void;
}

/** The practice resumes by itself once consent is saved. */
function ConsentButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" label="Give consent" onPress={() => setIsSheetOpen(true)} />
      <PracticeConsentSheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

/** Over the camera's picture: the framing guide during set-up, then the scoreboard. */
export function PracticeOverlay({
  practice,
  feedback,
  onResume,
}: PracticeOverlayProps): ReactElement {
  const { stage, pauseReason } = practice;
  const facing = useAppStore('preferences', (state) => state.cameraFacing);
  const { phrases, detail } = buildScoreboard(feedback, pauseReason !== null);

  if (stage === 'setup' && !pauseReason) {
    return (
      <FramingOverlay caption="Prop the phone 6 yards behind the ball" facing={facing}>
        {detail !== null && <VideoCaption text={detail} />}
      </FramingOverlay>
    );
  }
  return (
    <View className="absolute inset-0 gap-3 bg-scrim p-3">
      {/* A second scrim keeps the coloured type at 4.5:1 over a white sky. */}
      <View className="absolute inset-0 bg-scrim opacity-70" />
      <Scoreboard phrases={phrases} />
      {feedback.announcement.kind === 'framing' && !pauseReason && (
        <TiltIndicator facing={facing} />
      )}
      {detail !== null && (
        <Text variant="strong" className="text-center">
          {detail}
        </Text>
      )}
      {feedback.restAdvice !== null && !pauseReason && (
        <Notice tone="warning" icon="battery-half" title={feedback.restAdvice} />
      )}
      {pauseReason && (
        <Notice tone="warning" isAnnounced {...PAUSE_WORDING[pauseReason]}>
          {pauseReason === 'needs_consent' && <ConsentButton />}
          {pauseReason !== 'needs_consent' && pauseReason !== 'daily_limit' && (
            <Button variant="outlined" label="Resume" onPress={onResume} />
          )}
        </Notice>
      )}
    </View>
  );
}
