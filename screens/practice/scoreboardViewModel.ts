import type { ColorToken } from '../../constants/colors';
import type { KickFeedback } from '../../domain/practice/feedback';
import { FRAMING_WORDING } from '../../domain/practice/framingAdvice';
import type { FeedbackState } from '../../state/practice/feedbackStore';

export interface Phrase {
  text: string;
  color: ColorToken;
}

interface ScoreboardViewModel {
  /** In type that reads from the ball. */
  phrases: Phrase[];
  /** For someone at the phone. */
  detail: string | null;
}

const REST_PHRASE: Phrase = { text: 'Time to stop', color: 'primary' };

function listKickPhrases({ result, headline, direction, remark }: KickFeedback): Phrase[] {
  const missColor = result ? 'danger' : 'primary';
  const phrases: Phrase[] = [{ text: headline, color: result === 'good' ? 'success' : missColor }];
  // Without its no-break space the direction can wrap, which allows larger type.
  if (direction) phrases.push({ text: direction.replace('\u00A0', ' '), color: 'primary' });
  if (remark)
    phrases.push({ text: remark.headline, color: remark.isPraise ? 'success' : 'warning' });
  return phrases;
}

export function buildScoreboard(
  { announcement, isMeasuring, restAdvice }: FeedbackState,
  isPaused: boolean,
): ScoreboardViewModel {
  if (isPaused) return { phrases: [{ text: 'Paused', color: 'warning' }], detail: null };
  // `announcement` is stale while `isMeasuring`: it describes the previous kick.
  if (isMeasuring)
    return { phrases: [{ text: 'Got\u00A0it', color: 'primary' }], detail: 'Measuring…' };

  switch (announcement.kind) {
    case 'kick':
      return {
        phrases: listKickPhrases(announcement.feedback).concat(restAdvice ? REST_PHRASE : []),
        detail: announcement.feedback.remark?.speech ?? null,
      };
    case 'unmeasured':
      return { phrases: [{ text: 'No result', color: 'warning' }], detail: announcement.message };
    case 'framing': {
      const { headline, advice } = FRAMING_WORDING[announcement.framing];
      const color = announcement.framing === 'whole_body' ? 'success' : 'warning';
      return { phrases: [{ text: headline, color }], detail: advice };
    }
  }
}
