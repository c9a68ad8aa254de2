import type { Project } from '@whozit/api-client';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Silhouette } from '@/components/ui/silhouette';
import { Text } from '@/components/ui/text';
import { isInProgress } from '@/lib/project-status';
import { formatTimecode } from '@/lib/time-format';
import { colors } from '@/theme/tokens';

import { useThumbnailUri } from './use-thumbnail-uri';

export function ProjectThumbnail({ project }: { project: Project }) {
  const uri = useThumbnailUri(project);
  const { status, result } = project;
  return (
    <View className="size-[84px] items-center justify-center overflow-hidden rounded-sm bg-raised">
      <Silhouette
        size={46}
        color={isInProgress(status) ? colors.accent : colors.outline}
        questionColor={colors.card}
      />
      {uri && (
        // expo-image's disk cache would keep a copy that deleting the project does not reach.
        <Image
          testID="project-thumbnail"
          source={uri}
          cachePolicy="none"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'ready' && result && (
        <View className="absolute bottom-1 right-1 rounded-xs bg-black/75 px-1.5 py-0.5">
          <Text variant="micro" maxFontSizeMultiplier={1.2}>
            {formatTimecode(Math.round(result.durationSec))}
          </Text>
        </View>
      )}
    </View>
  );
}
