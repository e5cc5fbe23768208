import { Platform } from 'react-native';

import type { Feature } from '../../components/FeatureList';
import { DAILY_ANALYSIS_LIMIT } from '../../domain/subscription/dailyLimit';
import type { EntitlementStatus } from '../../domain/subscription/entitlement';
import { PLAN_WEEK_COUNT } from '../../schemas/plan';
import type { Product } from '../../services/billing/BillingService';

export const SUBSCRIPTION_FEATURES: Feature[] = [
  { icon: 'videocam', text: `Up to ${DAILY_ANALYSIS_LIMIT} coached kicks a day` },
  { icon: 'body', text: 'Joint angles, frame by frame' },
  { icon: 'calendar', text: `Your ${PLAN_WEEK_COUNT}-week plan and every drill` },
  { icon: 'trending-up', text: 'Trends for all six checks' },
];

export const PERIOD_WORDING: Record<
  Product['period'],
  { label: string; unit: string; description: string }
> = {
  weekly: { label: 'Weekly', unit: 'week', description: 'For a camp or a tryout' },
  monthly: { label: 'Monthly', unit: 'month', description: 'For the season' },
  annual: { label: 'Annual', unit: 'year', description: 'For season and off-season' },
};

/** Why a former subscriber sees the Paywall. */
export const LAPSE_NOTICES: Partial<Record<EntitlementStatus, { title: string; message: string }>> =
  {
    ended: {
      title: 'Your subscription has ended',
      message: 'Your kicks and your plan are still on this phone.',
    },
    unverified: {
      title: 'We need to check your subscription',
      message:
        'If it has renewed, Uprights opens as soon as the store can be reached. Your kicks are still on this phone.',
    },
  };

export function describePrice({ price, period }: Product): string {
  return `${price} a ${PERIOD_WORDING[period].unit}`;
}

export function describeRenewal(product: Product): string {
  const store = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';
  return `You pay through ${store}. The subscription renews automatically at ${describePrice(product)} unless you cancel there at least 24 hours before the period ends.`;
}
