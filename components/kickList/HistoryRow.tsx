import type { ReactElement } from 'react';

import { DamagedKickRow } from './DamagedKickRow';
import type { HistoryItem } from './historyViewModel';
import { KickRow } from './KickRow';
import { PracticeRow } from './PracticeRow';
import { describeActivity } from '../../domain/kicks/activityWording';
import type { UnfinishedKick } from '../../domain/kicks/kickActivity';
import { describeOutcome } from '../../domain/kicks/outcomeWording';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { getVerdict, isFault } from '../../domain/scoring/verdicts';
import type { Kick } from '../../schemas/kick';

interface HistoryRowProps {
  item: HistoryItem;
  unfinishedKicks: readonly UnfinishedKick[];
  onSelect: (kickId: string) => void;
}

function describeChecks({ scores }: Kick): string {
  const topCheck = scores?.checks.find((check) => isFault(getVerdict(check)));
  if (!topCheck) return 'Nothing clear to change';
  return `Work on ${CHECK_LABELS[topCheck.checkKey].toLowerCase()}`;
}

export function HistoryRow({ item, unfinishedKicks, onSelect }: HistoryRowProps): ReactElement {
  if (item.kind === 'practice') return <PracticeRow item={item} />;
  if (item.kind === 'damaged') return <DamagedKickRow kickId={item.id} />;
  const { kick, kickNumber } = item;
  const unfinished = unfinishedKicks.find((entry) => entry.kick.id === kick.id);
  const subtitle = unfinished
    ? describeActivity(unfinished)
    : (describeOutcome(kick) ?? describeChecks(kick));
  return <KickRow kick={kick} kickNumber={kickNumber} subtitle={subtitle} onSelect={onSelect} />;
}
