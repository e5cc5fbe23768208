import { useState, type ReactElement } from 'react';

import { DrillDetails } from './DrillDetails';
import { Sheet, Text } from '../../components/ui';
import { findDrill } from '../../domain/drills/library';

interface DrillSheetProps {
  /** Null closes the sheet. */
  drillId: string | null;
  onClose: () => void;
}

export function DrillSheet({ drillId, onClose }: DrillSheetProps): ReactElement | null {
  // The last drill stays rendered while the sheet fades out.
  const [lastDrillId, setLastDrillId] = useState(drillId);
  if (drillId !== null && drillId !== lastDrillId) setLastDrillId(drillId);
  if (lastDrillId === null) return null;

  // A newer server can name a drill that this release lacks.
  const drill = findDrill(lastDrillId);
  return (
    <Sheet isVisible={drillId !== null} title={drill?.name ?? 'New drill'} onClose={onClose}>
      {drill ? <DrillDetails drill={drill} /> : <Text>Update Uprights to see this drill.</Text>}
    </Sheet>
  );
}
