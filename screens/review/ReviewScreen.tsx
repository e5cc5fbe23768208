import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CameraAngleNotice } from './CameraAngleNotice';
import { CheckList } from './CheckList';
import { DeleteKickButton } from './DeleteKickButton';
import { KickReadouts } from './KickReadouts';
import { KickStatusNotice } from './KickStatusNotice';
import { KickViewer } from './KickViewer';
import { OutcomeCard } from './OutcomeCard';
import { ScoreCard } from './ScoreCard';
import { ShareButton } from './ShareButton';
import { needsUserAction } from '../../components/kickQuestions/userAction';
import { NewKickButton } from '../../components/NewKickButton';
import { ScoreBadge } from '../../components/ScoreBadge';
import { EmptyState, Notice, Row, RowGroup, Screen, Spinner } from '../../components/ui';
import { useKickDetails } from '../../hooks/useKickDetails';
import { useUnfinishedKick } from '../../hooks/useUnfinishedKick';
import type { ScreenProps } from '../../navigation/routes';
import { formatDateTime } from '../../utils/formatTime';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const { kickId } = route.params;
  const details = useKickDetails(kickId);
  const unfinishedKick = useUnfinishedKick(kickId);

  if (typeof details === 'string') {
    return (
      <Screen title="Analysis" onBack={navigation.goBack}>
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
        <View className="flex-row items-center gap-2">
          <ShareButton details={details} />
          {kick.scores && <ScoreBadge score={kick.scores.overallScore} />}
        </View>
      }
    >
      {unfinishedKick && <KickStatusNotice unfinishedKick={unfinishedKick} />}
      {kick.measurements && (
        <CameraAngleNotice angleDeg={kick.measurements.readouts.cameraAngleDeg} />
      )}
      {analysis && <KickViewer analysis={analysis} videoUri={videoUri} checks={result?.checks} />}
      {!analysis && kick.scores && (
        <Notice
          tone="warning"
          title="This kick’s movement data can’t be read"
          message="Its scores are intact."
        />
      )}
      {result && <ScoreCard result={result} />}
      <OutcomeCard kick={kick} />
      {!(unfinishedKick && needsUserAction(unfinishedKick)) && <NewKickButton />}
      {analysis && (
        <RowGroup>
          <Row
            icon="git-compare-outline"
            title="Compare"
            subtitle="With your best kick, or any other"
            onPress={() => navigation.navigate('Compare', { kickId })}
          />
        </RowGroup>
      )}
      {result && <CheckList result={result} />}
      {kick.measurements && <KickReadouts readouts={kick.measurements.readouts} />}
      <DeleteKickButton kickId={kickId} />
    </Screen>
  );
}
