import type { ReactElement } from 'react';

import { Card, ChipGroup, Section } from '../../components/ui';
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
  const save = useAsyncAction(setAppearance, 'The appearance couldn’t be saved. Try again.');

  return (
    <Section title="Appearance">
      <Card>
        <ChipGroup
          label="Appearance"
          options={APPEARANCES.map((value) => ({ value, label: APPEARANCE_LABELS[value] }))}
          selectedValue={appearance}
          onSelect={save.run}
          chipClassName="grow"
        />
      </Card>
    </Section>
  );
}
