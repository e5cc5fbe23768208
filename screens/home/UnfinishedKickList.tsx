import type { ReactElement } from 'react';

import { CollapsedRowGroup } from './CollapsedRowGroup';
import { UnfinishedKickRow } from './UnfinishedKickRow';
import { needsUserAction } from '../../components/kickQuestions/userAction';
import { useUnfinishedKicks } from '../../hooks/useUnfinishedKick';

export function UnfinishedKickList({ footnote }: { footnote: string }): ReactElement {
  const unfinishedKicks = useUnfinishedKicks();
  const orderedKicks = [
    ...unfinishedKicks.filter(needsUserAction),
    ...unfinishedKicks.filter((unfinishedKick) => !needsUserAction(unfinishedKick)),
  ];

  return (
    <CollapsedRowGroup title="Not scored yet" footnote={footnote}>
      {orderedKicks.map((unfinishedKick) => (
        <UnfinishedKickRow key={unfinishedKick.kick.id} {...unfinishedKick} />
      ))}
    </CollapsedRowGroup>
  );
}
