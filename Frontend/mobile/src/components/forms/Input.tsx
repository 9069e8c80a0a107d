import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Brings up a keypad with minus and decimal keys. */
  numeric?: boolean;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

// The decimal pads of iOS and of phone browsers have no minus key.
const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** The outlined box that every typed value goes into. */
export function Input({
  label,
  numeric,
  invalid,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const outline = invalid ? colors.danger.DEFAULT : focused ? colors.primary.DEFAULT : undefined;
  return (
    <View
      className={classes(
        'flex-row items-center gap-2 rounded-lg border px-3',
        props.editable === false ? 'bg-field' : 'bg-white',
        className,
      )}
      style={{
        borderColor: outline ?? colors.outline,
        boxShadow: outline && `inset 0 0 0 1px ${outline}`,
      }}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoCorrect={false}
        autoComplete="off"
        keyboardType={numeric ? SIGNED_KEYPAD : 'default'}
        placeholderTextColor={colors.ink.soft}
        className={classes(
          '-my-px min-h-12 min-w-0 flex-1 p-0 text-[16px] text-ink',
          numeric && 'font-semibold',
        )}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
