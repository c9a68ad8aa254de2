import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { formatTimecode } from '@/lib/time-format';
import { MAX_VIEWPORT_SECONDS, type TimeRange } from '@/lib/trim-range';
import type { SourceVideo } from '@/services/media/source-video';

import { SourceOverview } from './source-overview';
import { TrimTrack } from './trim-track';
import { useTrimControls, type TrimCallbacks } from './use-trim-controls';

interface TrimTimelineProps extends TrimCallbacks {
  source: SourceVideo;
  range: TimeRange;
  playhead: SharedValue<number>;
}

function Timestamp({ label, seconds }: { label: string; seconds: number }) {
  return (
    <Text variant="caption" tone="secondary">
      {label}{' '}
      <Text variant="label" style={{ fontVariant: ['tabular-nums'] }}>
        {formatTimecode(seconds, 1)}
      </Text>
    </Text>
  );
}

/** The filmstrip with its handles and, for a long source, an overview to move through it. */
export function TrimTimeline({ source, range, playhead, ...callbacks }: TrimTimelineProps) {
  const controls = useTrimControls(range, source.durationSeconds, callbacks);
  return (
    <View className="gap-2">
      <TrimTrack source={source} range={range} playhead={playhead} controls={controls} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Timestamp label="Start" seconds={range.start} />
        <Timestamp label="End" seconds={range.end} />
      </View>
      {source.durationSeconds > MAX_VIEWPORT_SECONDS && (
        <SourceOverview source={source} range={range} controls={controls} />
      )}
    </View>
  );
}
