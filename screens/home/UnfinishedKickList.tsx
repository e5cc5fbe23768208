import type { ReactElement } from 'react';

import { CollapsedRowGroup } from './CollapsedRowGroup';
import { UnfinishedKickRow } from './UnfinishedKickRow';
import { needsUserAction } from '../../components/kickQuestions/userAction';
import { useAppStore } from '../../hooks/useAppContext';

export function UnfinishedKickList(): ReactElement {
  const unfinishedKicks = useAppStore('kicks', (state) => state.unfinishedKicks);
  const orderedKicks = [
    ...unfinishedKicks.filter(needsUserAction),
    ...unfinishedKicks.filter((unfinishedKick) => !needsUserAction(unfinishedKick)),
  ];

  return (
    <CollapsedRowGroup title="Not scored yet">
      {orderedKicks.map((unfinishedKick) => (
        <UnfinishedKickRow key={unfinishedKick.kick.id} {...unfinishedKick} />
      ))}
    </CollapsedRowGroup>
  );
}
