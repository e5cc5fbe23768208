import type { LegalDocument } from './LegalDocument';

/** Must stay true of the app and the functions: change it with any change to what they keep. */
export const PRIVACY_NOTICE: LegalDocument = {
  summary:
    'Your kicks live on your phone. A clip is sent for scoring only after you agree, and our server deletes it within 24 hours. There are no ads and no ad tracking.',
  sections: [
    {
      heading: 'On your phone',
      paragraphs: [
        'Your answers, plan, videos, body tracking, scores, makes and misses are saved on this phone. Signing in does not copy them to another one. Your phone’s own backup may include them.',
        'Kickers’ names are never sent to us. They leave this phone only in a practice summary, a CSV or a backup that you share, or in your phone’s own backup.',
        'An Uprights backup is a file that goes only where you send it. It holds every kicker’s name, answers, plan, kicks, thumbnails and body tracking, the clips of unscored kicks, and the other videos if you choose. A saved recording in it keeps any sound and location that it came with. The file is not encrypted, and holds no subscription, sign-in or consent.',
        'The camera is used only to record kicks, without sound. From your photo library, Uprights reads only the video that you pick.',
        'In a hands-free practice the camera records all the time, and footage with no kick in it is deleted as you go. Every kick in view is sent for scoring, so a practice asks for its own consent. Uprights also reads the phone’s tilt, to level the picture.',
      ],
    },
    {
      heading: 'When a kick is scored',
      paragraphs: [
        'With your consent, the trimmed clip, the positions of your joints and your questionnaire answers go to our scoring service. The clip has no sound and no location.',
        'The service passes the clip, its timing, and your kicking foot and style to an AI model. The model picks up to two coaching points from our own list, and writes nothing that you read. The model may be run by another company.',
        'Our copy of the clip is deleted when scoring ends or fails, and always within 24 hours. Its scores and coaching leave the server within 24 hours too. Joint positions are never stored on the server.',
      ],
    },
    {
      heading: 'What the server keeps',
      paragraphs: [
        'Each upload carries your store receipt and a random identifier that this app makes. The server stores neither. To apply the daily limit, it keeps the day’s count of analyses and your time zone’s offset for up to five days, under one-way codes made from that identifier, your account and your purchase. Deleting your account does not clear the count sooner.',
        'If you sign in, it also keeps these until you delete your account: a user ID, the ID that Apple or Google gives us for you, when you signed in, and your subscription’s type and end date. We do not ask for your name or email, and never see your payment details.',
        'Sign-in and the scoring service run on Google’s Firebase, which sees your IP address when the app connects.',
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        'When something goes wrong, a report may go to Firebase Crashlytics. It holds the error, your phone’s model and system version, and a random installation ID. It holds no name, video or body tracking.',
      ],
    },
    {
      heading: 'Young kickers',
      paragraphs: [
        'For youth and high-school kickers, a parent or guardian must agree before any clip is sent. Each kicker on a phone needs their own consent, and it can be withdrawn at any time.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Settings you can withdraw upload consent, export or back up your history, delete a kicker, delete all local analyses and delete your server account. None of these needs a subscription.',
        'For questions, use the support contact on the Uprights page of your app store.',
      ],
    },
  ],
};
