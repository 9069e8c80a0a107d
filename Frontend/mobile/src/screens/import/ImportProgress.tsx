import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DetailSection, Icon, Text } from '@/components';
import { useImportStore } from '@/store/importStore';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';

const STEPS = ['reading', 'checking', 'saving'] as const;

function ProgressBar({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const percent = useImportStore((state) => Math.floor(state.fraction * 100));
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

export function ImportProgress({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  const fileName = useImportStore((state) => state.file?.name ?? '');
  const reached = STEPS.indexOf(step);
  return (
    <ScrollView contentContainerClassName="p-4">
      <DetailSection icon="document-outline" title={fileName}>
        {STEPS.map((name, index) => (
          <View
            key={name}
            className={classes(
              'min-h-12 justify-center gap-1 border-l-4 pl-3',
              index > reached ? 'border-rule' : 'border-primary',
            )}
          >
            <View className="flex-row items-center gap-2">
              <Text
                className={classes('flex-1', index > reached ? 'text-ink-soft' : 'font-semibold')}
              >
                {t(`import.steps.${name}`)}
              </Text>
              {index < reached && <Icon name="checkmark-circle" color={colors.success.DEFAULT} />}
            </View>
            {index === reached && <ProgressBar label={t(`import.steps.${name}`)} />}
          </View>
        ))}
      </DetailSection>
    </ScrollView>
  );
}
