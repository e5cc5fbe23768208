import { PHASE_LABELS } from '../domain/scoring/checkWording';
import { PHASES } from '../schemas/terms';

export const PHASE_OPTIONS = PHASES.map((phase) => ({ value: phase, label: PHASE_LABELS[phase] }));
