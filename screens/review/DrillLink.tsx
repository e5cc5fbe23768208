import { useState, type ReactElement } from 'react';

import { DrillSheet } from '../../components/drills/DrillSheet';
import { Button } from '../../components/ui';
import { findDrill } from '../../domain/drills/library';

export function DrillLink({ drillId }: { drillId: string }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const drill = findDrill(drillId);
  // A newer server can name a drill that this release lacks.
  if (!drill) return null;
  return (
    <>
      <Button
        variant="text"
        icon="american-football-outline"
        label={`Drill: ${drill.name}`}
        onPress={() => setIsOpen(true)}
        className="max-w-full self-start"
      />
      <DrillSheet drillId={isOpen ? drillId : null} onClose={() => setIsOpen(false)} />
    </>
  );
}
