import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import {
  getDuration,
  getReachedLimit,
  MAX_CLIP_SECONDS,
  MIN_CLIP_SECONDS,
  type TimeRange,
} from '@/lib/trim-range';

const LIMIT_CAPTIONS = {
  minimum: 'That’s the shortest clip',
  maximum: 'That’s the longest clip',
};

export function DurationReadout({ range }: { range: TimeRange }) {
  const limit = getReachedLimit(range);
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
        {getDuration(range).toFixed(1)} s
      </Text>
      <Text variant="caption" tone={limit ? 'warning' : 'secondary'} className="text-center">
        {limit ? LIMIT_CAPTIONS[limit] : `Keep ${MIN_CLIP_SECONDS} to ${MAX_CLIP_SECONDS} seconds`}
      </Text>
    </View>
  );
}
