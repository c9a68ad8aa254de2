import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '@/stores/context';

import { Banner } from './banner';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message: string;
  className?: string;
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message, className }: OfflineBannerProps) {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title="You’re offline"
      message={message}
      className={className}
    />
  );
}
