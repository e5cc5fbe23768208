import type { ReactElement } from 'react';

import { CollapsedRowGroup } from './CollapsedRowGroup';
import { UnfinishedKickRow } from './UnfinishedKickRow';
import { useAppStore } from '../../hooks/useAppContext';
import type { UnfinishedKick } from '../../state/kicks/KickState';

function needsUserAction({ activity }: UnfinishedKick): boolean {
  return activity === 'failed' || activity === 'needs_foot' || activity === 'needs_consent';
}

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
