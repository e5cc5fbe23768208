import { useState, type ReactElement } from 'react';

import { DrillDetails } from './DrillDetails';
import { getDrill } from '../../domain/drills/library';
import { Sheet } from '../ui';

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

  const drill = getDrill(lastDrillId);
  return (
    <Sheet isVisible={drillId !== null} title={drill.name} onClose={onClose}>
      <DrillDetails drill={drill} />
    </Sheet>
  );
}
