import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { KickerChoices } from './KickerChoices';
import { usePendingWork } from './usePendingWork';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKickerName, useKickers, useOptionalKicker } from '../../hooks/useKicker';
import type { Kicker } from '../../schemas/kicker';
import { Button, Icon, Sheet, Text, useDoubleTapGuard } from '../ui';

interface KickerButtonProps {
  /** Layout only. The default leaves room for a header's title. */
  className?: string;
  /** With it, the sheet does not offer to add a kicker, which would switch without calling it. */
  onSwitch?: (kicker: Kicker) => Promise<void>;
}

/** Names the active kicker and switches to another. A lone kicker sees nothing. */
export function KickerButton({ className, onSwitch }: KickerButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const headerClassName = useWindowDimensions().fontScale > 1.1 ? 'max-w-[30%]' : 'max-w-[40%]';
  const kickers = useKickers();
  const activeKicker = useOptionalKicker();
  const name = useKickerName();
  const describePendingWork = usePendingWork();
  const switchKicker = useAppStore('kickers', (state) => state.switchKicker);
  const [isOpen, setIsOpen] = useState(false);
  const handlePress = useDoubleTapGuard(() => setIsOpen(true));
  const selection = useAsyncAction(async (kicker: Kicker) => {
    await switchKicker(kicker.id);
    await onSwitch?.(kicker);
    setIsOpen(false);
  }, 'The kicker couldn’t be switched. Free up some space and try again.');

  function openAddKicker(): void {
    setIsOpen(false);
    navigation.navigate('AddKicker');
  }

  if (!activeKicker || name === null) return null;
  const hasOtherWork = kickers.some(
    (other) => other !== activeKicker && describePendingWork(other),
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${name}. Switch kicker${hasOtherWork ? '. Another has something waiting' : ''}`}
        onPress={handlePress}
        className={`min-h-11 flex-row items-center gap-1.5 rounded-full border border-divider bg-surface pl-4 pr-3 active:bg-muted ${className ?? headerClassName}`}
      >
        <Text variant="strong" numberOfLines={1} className="shrink grow">
          {name}
        </Text>
        {hasOtherWork && <View className="h-2 w-2 rounded-full bg-link" />}
        <Icon name="chevron-down" size={16} color="secondary" />
      </Pressable>
      <Sheet
        isVisible={isOpen}
        title="Who’s kicking?"
        onClose={() => setIsOpen(false)}
        footer={
          !onSwitch && (
            <Button variant="outlined" icon="add" label="Add a kicker" onPress={openAddKicker} />
          )
        }
      >
        <KickerChoices
          selectedKicker={activeKicker}
          onSelect={selection.run}
          getNote={describePendingWork}
        />
      </Sheet>
    </>
  );
}
