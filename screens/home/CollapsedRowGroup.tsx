import { useState, type ReactElement } from 'react';

import { Button, RowGroup } from '../../components/ui';

const COLLAPSED_ROW_COUNT = 3;

interface CollapsedRowGroupProps {
  title: string;
  footnote?: string;
  children: ReactElement[];
}

/** Shows the first rows until expanded, since an offline queue can hold 60. Renders nothing without rows. */
export function CollapsedRowGroup({
  title,
  footnote,
  children: rows,
}: CollapsedRowGroupProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;

  return (
    <RowGroup title={title} footnote={footnote}>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${rows.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
