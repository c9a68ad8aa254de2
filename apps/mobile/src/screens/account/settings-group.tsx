import { cx } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { colors } from '@/theme/tokens';

interface SettingsItem {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

/** A card of rows separated by lines. */
export function SettingsGroup({ items }: { items: SettingsItem[] }) {
  return (
    <Card>
      {items.map(({ icon: Icon, label, onPress, destructive, disabled, busy }, index) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          aria-busy={busy}
          disabled={disabled}
          onPress={onPress}
          className={cx('active:bg-raised', index > 0 && 'border-t border-raised')}
        >
          <View
            className={cx(
              'min-h-[52px] flex-row items-center gap-3 px-4 py-2',
              disabled && !busy && 'opacity-50',
            )}
          >
            <Icon size={20} color={destructive ? colors.danger : colors.secondary} />
            <Text tone={destructive ? 'danger' : 'primary'} className="flex-1">
              {label}
            </Text>
            {busy ? (
              <ActivityIndicator color={colors.secondary} />
            ) : (
              <ChevronRight size={18} color={colors.secondary} />
            )}
          </View>
        </Pressable>
      ))}
    </Card>
  );
}
