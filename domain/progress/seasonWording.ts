import { MIN_DAY_COUNT, MIN_OUTCOME_COUNT, type Finding, type SeasonChange } from './seasonChange';
import { formatLocalDate } from '../../utils/formatLocalDate';

interface SeasonHeadline {
  sentence: string;
  /** What the sentence rests on. */
  basis: string;
}

function describeChange({ metric, direction, startDate, values }: SeasonChange): SeasonHeadline {
  const since = `since ${formatLocalDate(startDate, 'MMM\u00a0d')}`;
  if (!values) {
    return {
      sentence: `From the same distances, your make rate is ${direction} ${since}.`,
      basis: 'Your distances have changed, so each kick is compared only with kicks as long.',
    };
  }
  const { before, after } = values;
  const sentences = {
    make_rate: `Your make rate is ${direction} from ${before}% to ${after}% ${since}.`,
    score: `Your average score is ${direction} from ${before} to ${after} ${since}.`,
    score_spread: `Your scores are ${direction === 'down' ? 'steadier' : 'less steady'}: ±${after} points, ${direction} from ±${before}.`,
    distance: `You’ve moved ${direction === 'up' ? 'back' : 'in'} from ${before} to ${after} yards on average ${since}.`,
  };
  return {
    sentence: sentences[metric],
    basis:
      'The latest third of your season against the first. It’s more than the usual ups and downs.',
  };
}

export function describeFinding(finding: Finding): SeasonHeadline {
  if (finding === 'too_few_kicks') {
    return {
      sentence: 'It’s too early to say what has changed.',
      basis: `Mark where your kicks go. It takes ${MIN_OUTCOME_COUNT} results over ${MIN_DAY_COUNT} days to see a trend.`,
    };
  }
  if (finding === 'no_change') {
    return {
      sentence: 'Nothing has clearly changed this season.',
      basis:
        'From the same distances and against the same targets, your ups and downs could still be chance.',
    };
  }
  return describeChange(finding);
}
