import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  checked: boolean;
  onPress: () => void;
  detail?: string;
  leading?: ReactNode;
  accessibilityLabel?: string;
  className?: string;
}

/** A ruled row in a list from which several may be taken. */
export function CheckRow(props: Props): ReactElement {
  const { label, checked, onPress, detail, leading, accessibilityLabel, className } = props;
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className={classes(
        'min-h-14 flex-row items-center gap-3 border-t border-rule py-1 active:bg-rule',
        className,
      )}
    >
      {leading}
      <View className="flex-1">
        <Text numberOfLines={2} className="font-semibold">
          {label}
        </Text>
        {detail ? (
          <Text numberOfLines={2} className="text-sm text-ink-soft">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={28}
        color={checked ? colors.primary.DEFAULT : colors.outline}
      />
    </Pressable>
  );
}
