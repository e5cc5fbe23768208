import type { ReactElement } from 'react';

import { KickThumbnail } from './KickThumbnail';
import { ScoreBadge } from '../../components/ScoreBadge';
import { Row } from '../../components/ui';
import { formatDateTime } from '../../domain/formatTime';
import type { Kick } from '../../schemas/kick';

interface KickRowProps {
  kick: Kick;
  subtitle: string;
  onSelect: (kickId: string) => void;
}

export function KickRow({ kick, subtitle, onSelect }: KickRowProps): ReactElement {
  return (
    <Row
      title={formatDateTime(kick.createdAt)}
      subtitle={subtitle}
      leading={<KickThumbnail path={kick.thumbnailPath} />}
      trailing={kick.result && <ScoreBadge score={kick.result.overallScore} />}
      onPress={() => onSelect(kick.id)}
    />
  );
}
