import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { CameraAngleNotice } from './CameraAngleNotice';
import { CheckList } from './CheckList';
import { CoachObservations } from './CoachObservations';
import { DeleteKickButton } from './DeleteKickButton';
import { KickReadouts } from './KickReadouts';
import { KickStatusNotice } from './KickStatusNotice';
import { KickViewer, type KickViewerHandle } from './KickViewer';
import { OutcomeCard } from './OutcomeCard';
import { ScoreSummary } from './ScoreSummary';
import { ShareButton } from './ShareButton';
import { MoveKicksButton } from '../../components/kickers/MoveKicksButton';
import { KickFootRow } from '../../components/KickFootRow';
import { needsUserAction } from '../../components/kickQuestions/userAction';
import { NewKickButton } from '../../components/NewKickButton';
import { ScoreBadge } from '../../components/ScoreBadge';
import { EmptyState, Notice, Row, RowGroup, Screen, Spinner } from '../../components/ui';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import { useKickDetails } from '../../hooks/useKickDetails';
import { useKicker } from '../../hooks/useKicker';
import { useUnfinishedKick } from '../../hooks/useUnfinishedKick';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateTime } from '../../utils/formatTime';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const { kickId } = route.params;
  const details = useKickDetails(kickId);
  const unfinishedKick = useUnfinishedKick(kickId);
  const kicker = useKicker(typeof details === 'string' ? undefined : details.kick.kickerId);
  const isOfActiveKicker = kicker === useKicker();
  const { heightIn } = kicker.answers;
  const scrollRef = useRef<ScrollView>(null);
  const viewerRef = useRef<KickViewerHandle>(null);

  function showTime(tMs: number): void {
    viewerRef.current?.showTime(tMs);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  if (typeof details === 'string') {
    return (
      <Screen title="Analysis" onBack={navigation.goBack} scrollRef={scrollRef}>
        {details === 'loading' ? (
          <Spinner label="Opening the kick" />
        ) : (
          <EmptyState
            icon="alert-circle-outline"
            title="This kick can’t be opened"
            message="It was deleted, or its record is damaged. Your other kicks are not affected."
          />
        )}
      </Screen>
    );
  }

  const { kick, analysis, result, videoUri } = details;
  return (
    <Screen
      title="Analysis"
      subtitle={formatDateTime(kick)}
      onBack={navigation.goBack}
      headerActions={
        <>
          <ShareButton details={details} />
          {!result && kick.scores && <ScoreBadge scores={kick.scores} />}
        </>
      }
      scrollRef={scrollRef}
    >
      {unfinishedKick && <KickStatusNotice unfinishedKick={unfinishedKick} />}
      {result && <ScoreSummary result={result} />}
      {kick.measurements && (
        <CameraAngleNotice angleDeg={kick.measurements.readouts.cameraAngleDeg} />
      )}
      {analysis && (
        <KickViewer
          ref={viewerRef}
          analysis={analysis}
          videoUri={videoUri}
          checks={result?.checks}
          flightLabel={kick.outcome ? RESULT_LABELS[kick.outcome] : 'Ball flight'}
        />
      )}
      {!analysis && kick.scores && (
        <Notice
          tone="warning"
          title="This kick’s movement data can’t be read"
          message="Its scores are intact."
        />
      )}
      <OutcomeCard details={details} />
      {!(unfinishedKick && needsUserAction(unfinishedKick)) && <NewKickButton />}
      {result && <CheckList result={result} heightIn={heightIn} />}
      <CoachObservations
        observations={result?.observations}
        frames={analysis?.frames}
        onSeek={showTime}
      />
      {kick.measurements && (
        <KickReadouts readouts={kick.measurements.readouts} heightIn={heightIn} />
      )}
      {analysis && (
        <RowGroup>
          {isOfActiveKicker && (
            <Row
              icon="git-compare-outline"
              title="Compare"
              subtitle="With your best kick, or any other"
              onPress={() => navigation.navigate('Compare', { kickId })}
            />
          )}
          {kick.foot && <KickFootRow kick={kick} foot={kick.foot} />}
        </RowGroup>
      )}
      <MoveKicksButton entries={[kick]} onMoved={navigation.goBack} />
      <DeleteKickButton kickId={kickId} />
    </Screen>
  );
}
