import { LegalDocument } from './legal-document';

const SECTIONS = {
  'Adults only':
    'You must be 18 or over to use Whozit. You need an account and an internet connection.',
  'Your videos':
    'Use only videos that you filmed or are allowed to use. Any private person who appears must have agreed, and you may hide only adults. Your videos stay yours; you let us process and store them only to make your result.',
  Sharing: 'Whozit never posts for you. You are responsible for what you share from your phone.',
  Results:
    'Quality depends on the clip, so watch each result before you share it. A mask doesn’t guarantee that nobody will be recognized. If we can’t make a clean mask, there is no result and no allowance is used.',
  'Plans and allowance':
    'Making videos needs a subscription or a store trial. Each finished video uses one from your allowance, which resets at the start of each period. Unused videos don’t carry over.',
  Billing:
    'Your app store charges you and renews your plan automatically, unless you cancel in its settings at least 24 hours before the trial or period ends. The store handles refunds.',
  'Ending your account':
    'You can delete your account at any time in Account. That doesn’t cancel your subscription. We may close an account that breaks these terms.',
  'Open-source software':
    'Whozit cuts videos with Mediabunny, under the Mozilla Public License 2.0. Its source code is at github.com/Vanilagy/mediabunny. The icons are by Lucide, under the ISC license.',
};

export function TermsScreen() {
  return <LegalDocument title="Terms of Use" sections={SECTIONS} />;
}
