import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';

import { InfoRow } from '@/components/ui/info-row';
import { Sheet } from '@/components/ui/sheet';

export function RetentionSheet(props: { visible: boolean; onClose: () => void }) {
  return (
    <Sheet title="How videos are kept" {...props}>
      <InfoRow
        icon={Timer}
        title="Uploads aren’t kept"
        description="Your original is deleted as soon as we’re done with it, and we aim never to keep it past 24 hours."
      />
      <InfoRow
        icon={CalendarClock}
        title="Finished videos last 30 days"
        description="Download them again or delete them at any time. Copies in Photos stay yours."
      />
      <InfoRow
        icon={Lock}
        title="Only you can see them"
        description="Whozit never posts and has no public feed."
      />
      <InfoRow
        icon={EyeOff}
        title="Nobody is identified"
        description="No face recognition, no training on your videos, and no ads."
      />
    </Sheet>
  );
}
