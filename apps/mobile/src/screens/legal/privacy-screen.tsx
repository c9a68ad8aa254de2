import { LegalDocument } from './legal-document';

const SECTIONS = {
  'Your account':
    'We keep your email address, how you sign in, when you confirmed your age, and your plan and its usage. We never see your payment details.',
  'What leaves your phone':
    'Nothing from a video leaves your phone until you confirm your rights to it and have a plan. We then receive one frame to preview the mask, which isn’t stored, and the seconds you chose. If a video can’t be cut on your phone, we ask before uploading all of it.',
  Uploads:
    'Your original is deleted as soon as we’re done with it, and we aim never to keep it past 24 hours.',
  'Finished videos':
    'Only your account can open them. They are deleted after 30 days, or as soon as you delete them. We keep a video’s question until you delete the video, and its settings and your consent until you delete your account.',
  'What we never do':
    'There is no face recognition or identification, no training on your videos, no analytics and no advertising.',
  'On this phone':
    'Previews and thumbnails stay in the app’s private storage and are removed when you sign out. Nothing reaches Photos until you tap Save.',
  'Deleting your account':
    'This removes your account and all of its videos at once. We keep only each store subscription’s identifiers, dates and number of videos used, no longer linked to an account.',
};

export function PrivacyScreen() {
  return <LegalDocument title="Privacy Policy" sections={SECTIONS} />;
}
