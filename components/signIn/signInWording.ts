import type { SignInProvider } from '../../schemas/account';
import type { SignInFailure } from '../../services/auth/AuthService';
import type { Feature } from '../FeatureList';
import type { Tone } from '../ui';

export const PROVIDER_NAMES: Record<SignInProvider, string> = { apple: 'Apple', google: 'Google' };

export const SIGN_IN_FAILURE_NOTICES: Record<
  SignInFailure['status'],
  { tone: Tone; title: string; message: string }
> = {
  cancelled: { tone: 'info', title: 'Sign-in cancelled', message: 'You’re still a guest.' },
  refused: { tone: 'warning', title: 'Sign-in was refused', message: 'You’re still a guest.' },
  unreachable: {
    tone: 'warning',
    title: 'Sign-in can’t be reached',
    message: 'Continue as a guest, and sign in later from Settings.',
  },
};

export const SIGN_IN_FACTS: Feature[] = [
  {
    icon: 'phone-portrait-outline',
    text: 'Kicks and your plan stay on this phone. Signing in doesn’t move them.',
  },
  { icon: 'shield-checkmark', text: 'We don’t ask for your name or email.' },
];
