import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, Text, type IconSource } from '@/components';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';

interface Props {
  icon: IconSource;
  label: string;
  onPress: () => void;
  /** Given for a button that stays on, such as a tool. */
  on?: boolean;
  disabled?: boolean;
  destructive?: boolean;
  accessibilityLabel?: string;
}

/** An icon over its name. A row of them shares the width. */
export function DockButton({
  icon,
  label,
  onPress,
  on,
  disabled,
  destructive,
  accessibilityLabel,
}: Props): ReactElement {
  const ink = on ? colors.white : destructive ? colors.danger.deep : colors.ink.DEFAULT;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        'min-h-14 flex-1 items-center justify-center gap-0.5 rounded-lg',
        on ? 'bg-primary active:bg-primary-deep' : 'active:bg-rule',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} color={ink} />
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="text-xs font-medium"
        style={{ color: ink }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
