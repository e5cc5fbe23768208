import type { ReactElement } from 'react';

import { Card, Chip, Section } from '../../components/ui';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { APPEARANCES, type Appearance } from '../../schemas/preferences';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function AppearanceSettings(): ReactElement {
  const { appearance, setAppearance } = useAppStore('preferences', (state) => state);
  const save = useAsyncAction(setAppearance, 'The appearance could not be saved. Try again.');

  return (
    <Section title="Appearance">
      <Card role="radiogroup" aria-label="Appearance" className="flex-row flex-wrap gap-2">
        {APPEARANCES.map((option) => (
          <Chip
            key={option}
            label={APPEARANCE_LABELS[option]}
            isSelected={option === appearance}
            className="grow"
            onPress={() => save.run(option)}
          />
        ))}
      </Card>
    </Section>
  );
}
