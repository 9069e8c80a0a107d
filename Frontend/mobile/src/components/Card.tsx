import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadows } from '@/theme';
import { classes } from '@/theme/classes';

export function Card({ className, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View
      className={classes('rounded-lg bg-white p-4', className)}
      style={shadows.card}
      {...props}
    />
  );
}
