import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/theme/classes';
import { Text } from '../Text';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, className, children }: Props): ReactElement {
  return (
    <View className={classes('gap-1', className)}>
      {label ? <Text className="text-sm font-semibold text-ink-soft">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" className="text-sm font-medium text-danger-deep">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text className="text-sm text-ink-soft">{hint}</Text> : null}
    </View>
  );
}
