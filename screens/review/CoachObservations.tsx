import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { DrillLink } from './DrillLink';
import { Card, Icon, Section, Text, useDoubleTapGuard } from '../../components/ui';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';
import type { PoseFrame } from '../../schemas/analysis';
import type { Observation } from '../../schemas/observation';
import { formatSeconds } from '../../utils/formatTime';
import { findNearestIndex } from '../../utils/timeSeries';

const KINDS = {
  strength: { label: 'Keep', color: 'success' },
  fault: { label: 'Watch for', color: 'warning' },
} as const;

interface ObservationCardProps {
  observation: Observation;
  /** Shows the video at `tMs`. */
  onSeek: (tMs: number) => void;
}

function ObservationCard({ observation, onSeek }: ObservationCardProps): ReactElement {
  const { kind, phase, tMs, title, cue, drillId } = observation;
  const time = formatSeconds(tMs, 2);
  const handlePress = useDoubleTapGuard(() => onSeek(tMs));
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        aria-label={`${KINDS[kind].label}: ${title}. ${cue} Show it at ${time}`}
        onPress={handlePress}
        className="gap-2 px-4 pt-4 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="captionStrong" color={KINDS[kind].color}>
              {KINDS[kind].label} · {PHASE_LABELS[phase]}
            </Text>
            <Text variant="strong">{title}</Text>
          </View>
          <View className="flex-row items-center gap-1 rounded-full bg-tint px-3 py-2">
            <Icon name="play" size={14} color="link" />
            <Text isTabular variant="captionStrong" color="link">
              {time}
            </Text>
          </View>
        </View>
        <Text>{cue}</Text>
      </Pressable>
      <View className="px-4 pb-2">
        <DrillLink drillId={drillId} />
      </View>
    </Card>
  );
}

interface CoachObservationsProps extends Pick<ObservationCardProps, 'onSeek'> {
  /** Null when the model failed; undefined for a result that predates observations. */
  observations: Observation[] | null | undefined;
  /** Absent when the pose file cannot be read. */
  frames?: PoseFrame[];
}

/** `tMs` can fall between two frames, where the viewer would show another time and phase. */
function snapToFrame(observation: Observation, frames: PoseFrame[]): Observation {
  const timesMs = frames.filter(({ phase }) => phase === observation.phase).map(({ tMs }) => tMs);
  if (timesMs.length === 0) return observation;
  return { ...observation, tMs: timesMs[findNearestIndex(timesMs, observation.tMs)] };
}

function describeObservations(observations: Observation[] | null): string {
  if (!observations)
    return 'The AI coach couldn’t watch this kick. Your score doesn’t depend on it.';
  if (observations.length === 0) return 'The AI coach had nothing to add to the six checks.';
  return 'Picked by an AI model from your video, not measured. It can be wrong, and it doesn’t change your score.';
}

export function CoachObservations({
  observations,
  frames = [],
  onSeek,
}: CoachObservationsProps): ReactElement | null {
  if (observations === undefined) return null;
  return (
    <Section title="What the AI coach saw" footnote={describeObservations(observations)}>
      {observations?.map((observation) => (
        <ObservationCard
          key={observation.id}
          observation={snapToFrame(observation, frames)}
          onSeek={onSeek}
        />
      ))}
    </Section>
  );
}
