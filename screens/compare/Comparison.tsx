import type { ReactElement } from 'react';

import { CheckDifferences } from './CheckDifferences';
import { ComparisonViewer } from './ComparisonViewer';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Button, EmptyState, Row, RowGroup, Spinner, Text } from '../../components/ui';
import { useKickDetails } from '../../hooks/useKickDetails';
import { useKicker } from '../../hooks/useKicker';
import { formatDateTime } from '../../utils/formatTime';

interface ComparisonProps {
  kickId: string;
  referenceKickId: string;
  /** Whether no other kick, apart from `kickId`, scored higher than the reference. */
  isBestOther: boolean;
  onChangeReference: () => void;
}

export function Comparison({
  kickId,
  referenceKickId,
  isBestOther,
  onChangeReference,
}: ComparisonProps): ReactElement {
  const details = useKickDetails(kickId);
  const reference = useKickDetails(referenceKickId);
  const { heightIn } = useKicker().answers;

  if (details === 'loading' || reference === 'loading')
    return <Spinner label="Opening both kicks" />;
  if (
    details === 'unavailable' ||
    reference === 'unavailable' ||
    !details.analysis ||
    !reference.analysis
  ) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="That kick can’t be compared"
        message="Its movement data is missing."
      >
        <Button label="Choose another kick" onPress={onChangeReference} />
      </EmptyState>
    );
  }

  const { scores } = details.kick;
  const referenceScores = reference.kick.scores;
  const isNewBest = (scores?.overallScore ?? 0) > (referenceScores?.overallScore ?? 0);
  const bestLabel = isNewBest ? 'Next best' : 'Personal best';
  const referenceLabel = isBestOther ? bestLabel : 'Other kick';
  return (
    <>
      <RowGroup>
        <Row
          leading={scores && <ScoreBadge scores={scores} />}
          title="This kick"
          subtitle={formatDateTime(details.kick)}
        />
        <Row
          leading={referenceScores && <ScoreBadge scores={referenceScores} />}
          title={referenceLabel}
          subtitle={formatDateTime(reference.kick)}
          trailing={
            <Text variant="strong" color="link" maxFontSizeMultiplier={1}>
              Change
            </Text>
          }
          onPress={onChangeReference}
        />
      </RowGroup>
      <ComparisonViewer
        clip={{ analysis: details.analysis, videoUri: details.videoUri }}
        reference={{ analysis: reference.analysis, videoUri: reference.videoUri }}
        referenceLabel={referenceLabel}
      />
      <CheckDifferences
        analysis={details.analysis}
        reference={reference.analysis}
        heightIn={heightIn}
      />
    </>
  );
}
