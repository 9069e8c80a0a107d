import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);
  return (
    <View className="flex-row items-center gap-3">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 flex-1 overflow-hidden rounded-full bg-primary-tint"
      >
        <View className="h-2 bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <Text figures className="min-w-10 text-right text-sm font-semibold">
        {t('import.steps.percent', { percent })}
      </Text>
    </View>
  );
}
