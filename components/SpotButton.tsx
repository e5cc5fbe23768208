import { useState, type ReactElement } from 'react';

import { SpotSheet } from './SpotSheet';
import { Button } from './ui';
import { describeSpot } from '../domain/kicks/outcomeWording';
import type { KickSpot } from '../schemas/kick';

interface SpotButtonProps {
  spot: KickSpot;
  onSave: (spot: KickSpot) => void;
}

/** Shows the spot of the next kicks, and opens the sheet that changes it. */
export function SpotButton({ spot, onSave }: SpotButtonProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        label={describeSpot(spot)}
        accessibilityLabel={`From ${describeSpot(spot)}. Change distance and hash`}
        icon="pencil"
        className="shrink"
        onPress={() => setIsEditing(true)}
      />
      <SpotSheet
        isVisible={isEditing}
        title="Where are you kicking from?"
        spot={spot}
        onSave={onSave}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
