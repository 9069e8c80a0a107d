import type { ReactElement } from 'react';
import { View } from 'react-native';
import { problemText } from '@/i18n/problemText';
import { colors } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  error: { icon: 'alert-circle', fill: colors.danger.wash, ink: colors.danger.deep },
  warning: { icon: 'warning', fill: colors.warning.wash, ink: colors.warning.deep },
  info: { icon: 'information-circle', fill: colors.primary.wash, ink: colors.primary.deep },
} as const;

interface Props {
  message: string;
  tone: keyof typeof TONES;
}

export function Banner({ message, tone }: Props): ReactElement {
  const { icon, fill, ink } = TONES[tone];
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row gap-2 rounded-lg p-3"
      style={{ backgroundColor: fill }}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text className="flex-1 text-sm font-medium" style={{ color: ink }}>
        {message}
      </Text>
    </View>
  );
}

/** Shows nothing while there is no error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? <Banner tone="error" message={problemText(error)} /> : null;
}
