import { View } from 'react-native';

import { useIsTallScreen } from '@/components/ui/use-is-tall-screen';
import { FrameImage } from '@/components/video/frame-image';
import { TargetOverlay } from '@/components/video/target-overlay';
import { useLayoutSize } from '@/components/video/use-layout-size';
import { coverRectangle, fitRectangle } from '@/lib/frame-geometry';
import { getVertices } from '@/lib/outline';
import { SHAPE_ASPECT_RATIOS } from '@/lib/project-options';
import { normalizeQuestion } from '@/lib/question';
import { getChosenOutline, type CompleteDraft } from '@/stores/draft-store';
import { maskColors } from '@/theme/tokens';

import { QuestionCard } from './question-card';

/** The tapped frame in the chosen shape, with its mask and, in a game, the question card. */
export function OutputPreview({ draft }: { draft: CompleteDraft }) {
  const { source, frame, tap, options } = draft;
  const isTallScreen = useIsTallScreen();
  const [containerSize, handleLayout] = useLayoutSize();
  const { width, height } = fitRectangle(containerSize, SHAPE_ASPECT_RATIOS[options.shape]);
  const size = { width, height };
  const polygons = getChosenOutline(draft);
  const subjectPoints = polygons ? getVertices(polygons) : [tap];
  const frameRectangle = coverRectangle(size, source.aspectRatio, subjectPoints);

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the ${options.shape} video`}
      className="items-center justify-center"
      style={{ aspectRatio: isTallScreen ? 16 / 9 : 9 / 4 }}
      onLayout={handleLayout}
    >
      {width > 0 && (
        <View className="overflow-hidden rounded-md bg-card" style={size}>
          <FrameImage uri={frame.uri} rectangle={frameRectangle} />
          {options.mode === 'game' && <View className="absolute inset-0 bg-black/50" />}
          <TargetOverlay
            size={size}
            frame={frameRectangle}
            tap={polygons ? null : tap}
            polygons={polygons}
            maskColor={maskColors[options.maskColor]}
          />
          {options.mode === 'game' && (
            <QuestionCard
              question={normalizeQuestion(options.question)}
              maskColor={options.maskColor}
              size={size}
            />
          )}
        </View>
      )}
    </View>
  );
}
