import { useState, type ReactElement } from 'react';

import { formatHeight, HeightSheet } from './HeightSheet';
import { SetupChoiceRow } from './SetupChoiceRow';
import { Row, RowGroup } from '../../components/ui';
import { getPostWidth } from '../../domain/flight/kickFlight';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { KickerAnswers } from '../../schemas/profile';

const TEE_OPTIONS = [
  { value: 0, label: 'Off the ground' },
  { value: 0.5, label: '½-inch tee' },
  { value: 1, label: '1-inch tee' },
  { value: 2, label: '2-inch tee' },
] as const;

const POST_OPTIONS = [
  { value: 'high_school', label: 'High school', description: '23 ft 4 in wide' },
  { value: 'college', label: 'College and pro', description: '18 ft 6 in wide' },
] as const;

export function KickerSetupSettings({ answers }: { answers: KickerAnswers }): ReactElement {
  const saveAnswers = useAppStore('kickers', (state) => state.saveAnswers);
  const save = useAsyncAction(
    saveAnswers,
    'That couldn’t be saved. Free up some space and try again.',
  );
  const [isEditingHeight, setIsEditingHeight] = useState(false);

  return (
    <>
      <RowGroup title="Your setup">
        <Row
          icon="body-outline"
          title="Height"
          subtitle={answers.heightIn ? formatHeight(answers.heightIn) : 'Not set'}
          onPress={() => setIsEditingHeight(true)}
        />
        <SetupChoiceRow
          icon="layers-outline"
          title="Tee"
          explanation="The higher the tee, the further back you should plant. New kicks are scored for the one you choose."
          options={TEE_OPTIONS}
          selectedValue={answers.teeHeightIn}
          onSelect={(teeHeightIn) => save.run({ teeHeightIn })}
        />
        <SetupChoiceRow
          icon="swap-horizontal-outline"
          title="Goal posts"
          explanation="Their width sets the scale for the distance and ball speed of new kicks."
          options={POST_OPTIONS}
          selectedValue={getPostWidth(answers)}
          onSelect={(postWidth) => save.run({ postWidth })}
        />
      </RowGroup>
      <HeightSheet
        isVisible={isEditingHeight}
        heightIn={answers.heightIn}
        onSave={(heightIn) => save.run({ heightIn })}
        onClose={() => setIsEditingHeight(false)}
      />
    </>
  );
}
