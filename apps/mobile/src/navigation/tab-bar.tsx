import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors } from '@/theme/tokens';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function renderTab(routeName: string, label: string, Icon: LucideIcon) {
    const isSelected = state.routes[state.index]?.name === routeName;
    const tone = isSelected ? 'accent' : 'secondary';
    return (
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        className="min-h-[52px] flex-1 items-center justify-center gap-1 active:opacity-60"
      >
        <Icon size={24} color={colors[tone]} />
        <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      role="tablist"
      className="flex-row items-center border-t border-raised bg-page px-screen pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {renderTab('index', 'Videos', Clapperboard)}
      <Pressable
        role="button"
        aria-label="Start a video"
        onPress={() => router.navigate('/create/pick')}
        className="size-[52px] items-center justify-center rounded-full bg-accent active:opacity-70"
      >
        <Plus size={28} strokeWidth={2.5} color={colors['on-accent']} />
      </Pressable>
      {renderTab('account', 'Account', UserRound)}
    </View>
  );
}
