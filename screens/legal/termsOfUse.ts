import type { LegalDocument } from './LegalDocument';
import { DAILY_ANALYSIS_LIMIT } from '../../domain/subscription/dailyLimit';
import { GRACE_PERIOD_DAYS } from '../../domain/subscription/entitlement';

export const TERMS_OF_USE: LegalDocument = {
  summary:
    'Uprights is a training aid for field-goal kickers. Its scores are estimates. Your subscription renews until you cancel it in your app store.',
  sections: [
    {
      heading: 'Using Uprights',
      paragraphs: [
        'By using Uprights you agree to these terms. If you are under 18, a parent or guardian must agree for you and make any purchase.',
        'Uprights analyses field goals and extra points. Punts and snaps are not analysed.',
      ],
    },
    {
      heading: 'Estimates, not promises',
      paragraphs: [
        'Scores, angles and advice are training estimates from one camera, and promise no results. Light, clothing and where the phone stands all affect them. Some coaching points are picked by an AI model, and can be wrong.',
      ],
    },
    {
      heading: 'Train safely',
      paragraphs: [
        'Nothing here is medical advice. Warm up, keep within your plan’s kick counts, and check that the field is clear. If something hurts, stop and talk to an athletic trainer or a doctor.',
      ],
    },
    {
      heading: 'Your subscription',
      paragraphs: [
        'Your app store charges you when you confirm, and again each week, month or year unless you cancel at least 24 hours before the period ends. After cancelling, you keep access until the end of the period that you paid for. The store handles refunds.',
        'Deleting the app, your analyses or your server account does not cancel the subscription. Use Manage subscription in Settings.',
        `A subscription includes up to ${DAILY_ANALYSIS_LIMIT} analyses a day, shared by every phone that uses it. Unused ones do not carry over. Scoring needs a connection and may sometimes be unavailable. Offline, the app stays open for ${GRACE_PERIOD_DAYS} days past your renewal date.`,
      ],
    },
    {
      heading: 'Your videos',
      paragraphs: [
        'Your videos are yours. You allow us to process the clips that you send, only to score and coach them. Film only people who have agreed to it.',
        'We keep no backup of your kicks. Deleting the app deletes them, so make a backup in Settings of what you want to keep.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        'Do not send unlawful video, work around the daily limit or disrupt the service. These terms do not limit the rights that the law gives you where you live.',
      ],
    },
  ],
};
