import { Screen } from '@/components/ui/screen';
import { ScreenMessage } from '@/components/ui/screen-message';
import { Silhouette } from '@/components/ui/silhouette';
import { colors } from '@/theme/tokens';

export function AgeRestrictedScreen() {
  return (
    <Screen>
      <ScreenMessage
        illustration={<Silhouette size={112} color={colors.outline} questionColor={colors.page} />}
        title="Whozit is for adults"
        message="You need to be 18 or over to use it, so you can’t continue. Your answer stays on this phone."
      />
    </Screen>
  );
}
