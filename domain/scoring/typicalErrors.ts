import MEAN_ERRORS from './meanErrors.json';
import type { CheckKey } from '../../schemas/terms';

/** The size of each check's error, in its unit, for comparisons that span many kicks. */
export const TYPICAL_ERRORS: Record<CheckKey, number> = MEAN_ERRORS;
