import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';

import { HistoryRow } from './HistoryRow';
import type { HistoryItem, HistorySection } from './historyViewModel';
import { useKickSections } from './useKickSections';
import { useUnfinishedKicks } from '../../hooks/useUnfinishedKick';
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

/** A virtualised list that fills its parent, and loads more kicks as it scrolls. */
export function KickList({ onSelect, excludedKickId, emptyState }: KickListProps): ReactElement {
  const { sections, hasMore, loadNextPage } = useKickSections(excludedKickId);
  const unfinishedKicks = useUnfinishedKicks();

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
          <HistoryRow item={item} unfinishedKicks={unfinishedKicks} onSelect={onSelect} />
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
