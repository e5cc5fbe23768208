import type { ReactElement } from 'react';

import { CheckRow } from './CheckRow';
import { RowGroup } from '../../components/ui';
import type { KickResult } from '../../schemas/result';

const GAUGE_KEY = 'The dot is your kick, and green is your target.';
const PROVISIONAL_BANDS_NOTE =
  'Straight-on targets are provisional: little has been published on this style.';

interface CheckListProps {
  result: KickResult;
  heightIn: number | undefined;
}

export function CheckList({ result, heightIn }: CheckListProps): ReactElement {
  const notes = [
    GAUGE_KEY,
    heightIn === undefined && 'Add your height in Settings to see inches.',
    result.hasProvisionalBands && PROVISIONAL_BANDS_NOTE,
  ];
  return (
    <RowGroup title="Six checks, most useful first" footnote={notes.filter(Boolean).join(' ')}>
      {result.checks.map((check) => (
        <CheckRow key={check.checkKey} check={check} heightIn={heightIn} />
      ))}
    </RowGroup>
  );
}
