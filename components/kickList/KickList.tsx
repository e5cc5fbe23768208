import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { DamagedKickRow } from './DamagedKickRow';
import type { HistoryItem, HistorySection } from './historyViewModel';
import { KickRow } from './KickRow';
import { PracticeRow } from './PracticeRow';
import { useKickSections } from './useKickSections';
import { Spinner, Text } from '../ui';

interface KickListProps {
  onSelect: (kickId: string) => void;
  /** Makes the list a picker: it shows only done kicks, other than this one. */
  excludedKickId?: string;
  /** Shown in place of an empty list. */
  emptyState?: ReactElement;
}

interface SectionHeaderProps {
  section: HistorySection;
  /** False in a picker, which leaves out one of the day's kicks. */
  hasCount: boolean;
}

function SectionHeader({ section, hasCount }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 bg-background px-5 pb-2 pt-4">
      <Text role="heading" variant="label" color="secondary">
        {section.title}
      </Text>
      {hasCount && (
        <Text variant="footnote" color="secondary">
          {section.countLabel}
        </Text>
      )}
    </View>
  );
}

function getCardEdgeClassName(items: readonly HistoryItem[], index: number): string {
  const isOnCard = (other?: HistoryItem): boolean =>
    other !== undefined && other.practiceId === items[index].practiceId;
  const topClassName = index === 0 ? 'rounded-t-card' : 'mt-3 rounded-t-card';
  return `${isOnCard(items[index - 1]) ? '' : topClassName} ${isOnCard(items[index + 1]) ? '' : 'rounded-b-card border-b'}`;
}

function ItemRow({
  item,
  onSelect,
}: { item: HistoryItem } & Pick<KickListProps, 'onSelect'>): ReactElement {
  if (!('kick' in item)) return <PracticeRow item={item} />;
  const { id, kick, subtitle, kickNumber } = item;
  if (!kick) return <DamagedKickRow kickId={id} subtitle={subtitle} />;
  return <KickRow kick={kick} kickNumber={kickNumber} subtitle={subtitle} onSelect={onSelect} />;
}

/** A virtualised list that fills its parent, and loads more kicks as it scrolls. */
export function KickList({ onSelect, excludedKickId, emptyState }: KickListProps): ReactElement {
  const { sections, hasMore, loadNextPage } = useKickSections(excludedKickId);

  return (
    <SectionList
      testID="kick-list"
      sections={sections}
      stickySectionHeadersEnabled
      contentContainerStyle={{ flexGrow: 1 }}
      renderSectionHeader={({ section }) => (
        <SectionHeader section={section} hasCount={excludedKickId === undefined} />
      )}
      renderItem={({ item, index, section }) => (
        // The rows of a practice draw one card between them.
        <View
          className={`mx-5 overflow-hidden border-x border-t border-divider bg-surface ${getCardEdgeClassName(section.data, index)}`}
        >
          <ItemRow item={item} onSelect={onSelect} />
        </View>
      )}
      windowSize={7}
      onEndReachedThreshold={1}
      onEndReached={loadNextPage}
      ListEmptyComponent={<View className="grow px-5">{emptyState}</View>}
      ListFooterComponent={
        <View className="py-3">
          {hasMore && <Spinner label="Loading more kicks" size="small" />}
        </View>
      }
    />
  );
}
