import type { FailureCode } from '@whozit/api-client';
import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SearchX from 'lucide-react-native/icons/search-x';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const CREATE_ROUTES = [
  '/create/pick',
  '/create/trim',
  '/create/target',
  '/create/options',
] as const;

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  reason: string;
  advice: string;
  /** The step at which the advice applies. */
  retryRoute: (typeof CREATE_ROUTES)[number];
}

export const FAILURE_DESCRIPTIONS: Record<FailureCode, FailureDescription> = {
  no_target: {
    icon: SearchX,
    title: 'Nothing to hide there',
    reason: 'We didn’t find a person or object where you tapped.',
    advice:
      'Pick a frame where your subject is sharp and fully in view, then tap the middle of it.',
    retryRoute: '/create/target',
  },
  lost_track: {
    icon: ScanSearch,
    title: 'We lost track of your subject',
    reason: 'The mask would have slipped and given them away, so we stopped.',
    advice:
      'Trim to a part where your subject stays in view, with no cuts and no one crossing in front.',
    retryRoute: '/create/trim',
  },
  too_short: {
    icon: Timer,
    title: 'That clip is too short',
    reason: 'The part you chose has less than 5 seconds of video.',
    advice: 'Drag the handles further apart, or choose a longer video.',
    retryRoute: '/create/trim',
  },
  too_long: {
    icon: Timer,
    title: 'That clip is too long',
    reason: 'The part you chose runs past 25 seconds.',
    advice: 'Drag the handles closer together.',
    retryRoute: '/create/trim',
  },
  unsupported_format: {
    icon: FileX,
    title: 'We couldn’t read that video',
    reason: 'The file is damaged, or in a format Whozit doesn’t support.',
    advice: 'Videos straight from your phone’s camera work best.',
    retryRoute: '/create/pick',
  },
  internal: {
    icon: TriangleAlert,
    title: 'That one’s on us',
    reason: 'Something went wrong on our side, and your video couldn’t be finished.',
    advice: 'Give it another go in a moment.',
    retryRoute: '/create/options',
  },
};
