import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard, ScrollView, View } from 'react-native';

import { SearchField } from './SearchField';
import { useDrillSearch } from './useDrillSearch';
import { DrillRow } from '../../components/drills/DrillRow';
import { DrillSheet } from '../../components/drills/DrillSheet';
import { PHASE_OPTIONS } from '../../components/phaseOptions';
import { Button, Card, ChipGroup, EmptyState, Screen } from '../../components/ui';
import type { Drill } from '../../domain/drills/Drill';
import { describeReps, listRestrictions } from '../../domain/drills/drillWording';
import { PHASE_LABELS } from '../../domain/scoring/checkWording';

const FILTER_OPTIONS = [{ value: null, label: 'All' }, ...PHASE_OPTIONS];

function describeDrill(drill: Drill): string {
  const summary = `${PHASE_LABELS[drill.phase]} · ${describeReps(drill)}`;
  return [summary, ...listRestrictions(drill)].join('\n');
}

export function DrillsScreen(): ReactElement {
  const { text, setText, phase, setPhase, drills } = useDrillSearch();
  const [openDrillId, setOpenDrillId] = useState<string | null>(null);

  function openDrill(drillId: string): void {
    Keyboard.dismiss();
    setOpenDrillId(drillId);
  }

  function clearFilters(): void {
    setText('');
    setPhase(null);
  }

  return (
    <Screen title="Drills" isScrollable={false}>
      <SearchField text={text} onChangeText={setText} />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-5 py-3"
        >
          <ChipGroup
            label="Phase"
            options={FILTER_OPTIONS}
            selectedValue={phase}
            onSelect={setPhase}
          />
        </ScrollView>
      </View>
      <FlatList
        // Remounting returns the list to the top when the results change.
        key={drills.map(({ id }) => id).join()}
        data={drills}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow px-5 pb-4"
        renderItem={({ item: drill }) => (
          <Card isPadded={false} className="mb-2">
            <DrillRow drill={drill} subtitle={describeDrill(drill)} onOpen={openDrill} />
          </Card>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No drills match"
            message="Try another phase, or search for a check or a miss, such as “plant depth” or “wide left”."
          >
            <Button variant="outlined" label="Show all drills" onPress={clearFilters} />
          </EmptyState>
        }
      />
      <DrillSheet drillId={openDrillId} onClose={() => setOpenDrillId(null)} />
    </Screen>
  );
}
