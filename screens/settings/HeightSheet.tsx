import { useState, type ReactElement } from 'react';

import { Button, Card, IconButton, Sheet, Text } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { HEIGHT_IN } from '../../schemas/profile';

const INITIAL_HEIGHT_IN = 68;

/** Such as "5 ft 10 in". */
export function formatHeight(heightIn: number): string {
  return `${Math.floor(heightIn / 12)} ft ${heightIn % 12} in`;
}

interface HeightSheetProps {
  isVisible: boolean;
  heightIn: number | undefined;
  /** Undefined removes the height. */
  onSave: (heightIn: number | undefined) => void;
  onClose: () => void;
}

export function HeightSheet({
  isVisible,
  heightIn,
  onSave,
  onClose,
}: HeightSheetProps): ReactElement {
  const [editedHeightIn, setEditedHeightIn] = useState<number | null>(null);
  const shownHeightIn = editedHeightIn ?? heightIn ?? INITIAL_HEIGHT_IN;
  useAnnouncement(editedHeightIn === null ? null : formatHeight(editedHeightIn));

  function closeSheet(): void {
    setEditedHeightIn(null);
    onClose();
  }

  function saveHeight(savedHeightIn: number | undefined): void {
    onSave(savedHeightIn);
    closeSheet();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Height"
      onClose={closeSheet}
      footer={
        <>
          <Button label="Save" icon="checkmark" onPress={() => saveHeight(shownHeightIn)} />
          {heightIn !== undefined && (
            <Button variant="text" label="Remove height" onPress={() => saveHeight(undefined)} />
          )}
        </>
      }
    >
      <Text color="secondary">
        With your height, reviews give lengths in inches. It stays on this phone.
      </Text>
      <Card className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          label="One inch shorter"
          isDisabled={shownHeightIn === HEIGHT_IN.min}
          onPress={() => setEditedHeightIn(shownHeightIn - 1)}
        />
        <Text variant="title" isTabular className="flex-1 text-center">
          {formatHeight(shownHeightIn)}
        </Text>
        <IconButton
          icon="add"
          label="One inch taller"
          isDisabled={shownHeightIn === HEIGHT_IN.max}
          onPress={() => setEditedHeightIn(shownHeightIn + 1)}
        />
      </Card>
    </Sheet>
  );
}
