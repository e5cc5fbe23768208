import { useState, type ReactElement } from 'react';

import { DeleteKickSheet } from '../DeleteKickSheet';
import { Icon, IconButton, Row } from '../ui';

export function DamagedKickRow({ kickId }: { kickId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Row
        title="This kick can’t be opened"
        subtitle="Your other kicks are not affected."
        leading={<Icon name="alert-circle-outline" size={24} color="danger" />}
        trailing={
          <IconButton
            icon="trash-outline"
            label="Delete damaged kick"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <DeleteKickSheet
        kickId={kickId}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
