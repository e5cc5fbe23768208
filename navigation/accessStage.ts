import type { StackParamList } from './routes';

/** What the user may open. `preview` is `locked` straight after the questionnaire. */
export type AccessStage = 'onboarding' | 'preview' | 'locked' | 'account_choice' | 'subscriber';

export const ROOT_ROUTES = {
  onboarding: 'Welcome',
  preview: 'PlanPreview',
  locked: 'Paywall',
  account_choice: 'AccountChoice',
  subscriber: 'Tabs',
} as const satisfies Record<AccessStage, keyof StackParamList>;

interface AccessFacts {
  hasProfile: boolean;
  /** The app was launched without a profile, and there has never been a subscription. */
  isNewUser: boolean;
  isEntitled: boolean;
  hasChosenAccount: boolean;
}

export function getAccessStage(facts: AccessFacts): AccessStage {
  if (!facts.hasProfile) return 'onboarding';
  if (!facts.isEntitled) return facts.isNewUser ? 'preview' : 'locked';
  return facts.hasChosenAccount ? 'subscriber' : 'account_choice';
}
