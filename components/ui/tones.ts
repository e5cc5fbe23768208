import type { IconName } from './Icon';
import type { ColorToken } from '../../constants/colors';

export const TONES = {
  info: { fillClassName: 'bg-muted', color: 'primary', icon: 'information-circle' },
  accent: { fillClassName: 'bg-tint', color: 'link', icon: 'information-circle' },
  success: { fillClassName: 'bg-success-tint', color: 'success', icon: 'checkmark-circle' },
  warning: { fillClassName: 'bg-warning-tint', color: 'warning', icon: 'alert-circle' },
  danger: { fillClassName: 'bg-danger-tint', color: 'danger', icon: 'alert-circle' },
} satisfies Record<string, { fillClassName: string; color: ColorToken; icon: IconName }>;

export type Tone = keyof typeof TONES;
