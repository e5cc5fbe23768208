import type { ReactElement } from 'react';

import { ConsentAnswers, ConsentQuestion } from './ConsentQuestion';
import { FootAnswers, FootQuestion } from './FootQuestion';
import { createConsentRequest } from '../../domain/kicks/consent';
import type { UnfinishedKick } from '../../domain/kicks/kickActivity';
import { listUnfinishedKicks } from '../../domain/kicks/kickLists';
import { useAppStore } from '../../hooks/useAppContext';
import { useKickers } from '../../hooks/useKicker';
import { Sheet } from '../ui';

interface KickQuestionSheetProps {
  /** The kicks that need an answer; at least one. */
  waitingKicks: UnfinishedKick[];
  /** The kicks stay unsent. */
  onDecline: () => void;
}

/** Asks what must be known before an upload: first the foot, then consent. */
export function KickQuestionSheet({
  waitingKicks,
  onDecline,
}: KickQuestionSheetProps): ReactElement {
  const kickers = useKickers();
  const unfinishedKicks = useAppStore('kicks', (state) => listUnfinishedKicks(state.days));
  const askedKicks = waitingKicks.map(({ kick }) => kick);
  const request = createConsentRequest(askedKicks, unfinishedKicks, kickers);
  const footKicks = waitingKicks.filter(({ activity }) => activity === 'needs_foot');
  const observedFoot = footKicks[0]?.kick.measurements?.foot;

  // Both branches are the same element, so that the modal stays up from one question to the next.
  return observedFoot ? (
    <Sheet
      isVisible
      title="Which foot kicked?"
      onClose={onDecline}
      footer={
        <FootAnswers observedFoot={observedFoot} kickIds={footKicks.map(({ kick }) => kick.id)} />
      }
    >
      <FootQuestion observedFoot={observedFoot} />
    </Sheet>
  ) : (
    <Sheet
      isVisible
      title={`Send ${request.kickCount > 1 ? `${request.kickCount} kicks` : 'your kick'} for scoring?`}
      onClose={onDecline}
      footer={<ConsentAnswers request={request} onDecline={onDecline} />}
    >
      <ConsentQuestion request={request} />
    </Sheet>
  );
}
