import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tabularFigures } from '@/theme';
import { classes } from '@/theme/classes';

interface Props extends TextProps {
  /** For measurements: digits of one width. */
  figures?: boolean;
}

export function Text({ className, figures, style, ...props }: Props): ReactElement {
  return (
    <NativeText
      className={classes('text-base text-ink', className)}
      style={figures ? [tabularFigures, style] : style}
      {...props}
    />
  );
}
