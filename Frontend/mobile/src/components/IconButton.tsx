import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { colors, shadows } from '@/theme';
import { classes } from '@/theme/classes';
import { Icon, type IconSource } from './Icon';

const VARIANTS = {
  plain: { box: 'rounded-full active:bg-rule', ink: colors.ink.soft },
  /** On a blue or dark bar. */
  header: { box: 'rounded-full active:bg-dial-label', ink: colors.white },
  /** The square beside a docked field. */
  tinted: {
    box: 'rounded-lg border border-primary-edge bg-primary-wash active:bg-primary-edge',
    ink: colors.primary.DEFAULT,
  },
  /** Over the drawing. */
  floating: { box: 'rounded-full bg-white active:bg-rule', ink: colors.primary.DEFAULT },
};

export interface IconButtonProps {
  icon: IconSource;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: string;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
  className,
}: IconButtonProps): ReactElement {
  const { box, ink } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={variant === 'floating' ? shadows.floating : undefined}
      className={classes(
        'h-12 w-12 items-center justify-center',
        box,
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} color={color ?? ink} />
    </Pressable>
  );
}
