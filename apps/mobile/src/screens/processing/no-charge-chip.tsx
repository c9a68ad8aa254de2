import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Chip } from '@/components/ui/chip';

export function NoChargeChip() {
  return (
    <Chip label="No allowance used" tone="success" icon={CircleCheck} className="self-center" />
  );
}
