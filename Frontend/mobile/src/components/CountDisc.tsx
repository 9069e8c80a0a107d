import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from './Text';

export function CountDisc({ count }: { count: number }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View className="min-h-10 min-w-10 items-center justify-center rounded-full bg-primary-tint px-2">
      <Text className="font-bold text-primary-deep">{count.toLocaleString(i18n.language)}</Text>
    </View>
  );
}
