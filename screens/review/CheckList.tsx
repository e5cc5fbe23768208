import type { ReactElement } from 'react';

import { CheckCard } from './CheckCard';
import { Notice, Section, Text } from '../../components/ui';
import type { KickResult } from '../../schemas/result';

export function CheckList({ result }: { result: KickResult }): ReactElement {
  const { checks, hasProvisionalBands } = result;
  return (
    <Section title="Six checks, most useful first">
      <Text variant="caption" color="secondary">
        The dot is your kick, and green is your target. A gap within the typical error costs no
        points.
      </Text>
      {hasProvisionalBands && (
        <Notice
          title="Straight-on targets are provisional"
          message="Little has been published on this style, and our accuracy was measured on soccer-style kicks."
        />
      )}
      {checks.map((check) => (
        <CheckCard key={check.checkKey} check={check} />
      ))}
    </Section>
  );
}
