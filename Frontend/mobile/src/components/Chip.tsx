import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconSource;
  /** A radio is one of a set; a checkbox switches by itself. */
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
  disabled?: boolean;
  /** For a row that must fit without scrolling. */
  compact?: boolean;
}

/** Drawn 36 high, and 48 to the touch. */
export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = 'checkbox',
  accessibilityLabel,
  disabled,
  compact,
}: Props): ReactElement {
  const ink = selected ? colors.white : colors.ink.DEFAULT;
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes('min-h-12 justify-center active:opacity-60', disabled && 'opacity-40')}
    >
      <View
        className={classes(
          'min-h-9 min-w-12 max-w-56 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          selected ? 'border-primary bg-primary' : 'border-pressed bg-field',
          compact && 'gap-1 px-2',
        )}
      >
        {icon && <Icon name={icon} size={compact ? 12 : 16} color={ink} />}
        <Text
          numberOfLines={1}
          className={classes('shrink font-semibold', compact ? 'text-[13px]' : 'text-sm')}
          style={{ color: ink }}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Scrolls sideways, out to the edges of a parent with the usual gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1.5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
