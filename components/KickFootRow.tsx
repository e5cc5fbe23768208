import type { ReactElement } from 'react';

import { Button, Row } from './ui';
import { applyFoot } from '../domain/flight/kickFlight';
import { useAppStore } from '../hooks/useAppContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import type { Kick } from '../schemas/kick';
import { OTHER_FOOT, type Foot } from '../schemas/terms';

const FOOT_LABELS: Record<Foot, string> = { left: 'Left foot', right: 'Right foot' };

/** Shows the foot that kicked. A correction changes no score: those are of the leg that swings. */
export function KickFootRow({ kick, foot }: { kick: Kick; foot: Foot }): ReactElement {
  const updateKick = useAppStore('kicks', (state) => state.updateKick);
  const otherFoot = OTHER_FOOT[foot];
  const switchFoot = useAsyncAction(
    () => updateKick(kick.id, (row) => applyFoot(row, otherFoot)),
    'The foot couldn’t be saved. Free up some space and try again.',
  );

  return (
    <Row
      icon="footsteps-outline"
      title={FOOT_LABELS[foot]}
      subtitle={kick.measurements?.foot === otherFoot ? 'The video is mirrored' : undefined}
      trailing={
        <Button
          variant="text"
          label="Switch"
          accessibilityLabel={`Switch to ${otherFoot} foot`}
          onPress={switchFoot.run}
        />
      }
    />
  );
}
