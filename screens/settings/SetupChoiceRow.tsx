import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '../../components/ChoiceCard';
import { Row, Sheet, Text, type IconName } from '../../components/ui';

interface SetupChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  explanation: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** Shows the selected option, and opens a sheet of all of them. */
export function SetupChoiceRow<Value>({
  icon,
  title,
  explanation,
  options,
  selectedValue,
  onSelect,
}: SetupChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === selectedValue);

  function selectValue(value: Value): void {
    onSelect(value);
    setIsOpen(false);
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={selectedOption?.label ?? 'Not set'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Text color="secondary">{explanation}</Text>
        <View role="radiogroup" aria-label={title} className="gap-3">
          {options.map(({ value, ...wording }) => (
            <ChoiceCard
              key={wording.label}
              {...wording}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
