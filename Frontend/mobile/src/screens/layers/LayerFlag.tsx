import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components';
import { colors } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  hint: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A row that switches as a whole, for a gloved thumb. */
export function LayerFlag({ icon, label, hint, on, onChange }: Props): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={hint}
      onPress={() => onChange(!on)}
      className="min-h-14 flex-row items-center gap-3 border-b border-rule bg-white px-4 py-2 active:bg-rule"
    >
      <Icon name={icon} color={colors.primary.DEFAULT} />
      <View className="flex-1">
        <Text className="font-semibold">{label}</Text>
        <Text className="text-sm text-ink-soft">{hint}</Text>
      </View>
      <Icon
        name={on ? 'checkbox' : 'square-outline'}
        size={28}
        color={on ? colors.primary.DEFAULT : colors.outline}
      />
    </Pressable>
  );
}
