import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DetailSection, Icon, Text } from '@/components';
import { ProgressBar } from '@/components/ProgressBar';
import { useImportStore } from '@/store/importStore';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';

const STEPS = ['reading', 'checking', 'saving'] as const;

export function ImportProgress({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  const fileName = useImportStore((state) => state.file?.name ?? '');
  const fraction = useImportStore((state) => state.fraction);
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
            {index === reached && (
              <ProgressBar fraction={fraction} label={t(`import.steps.${name}`)} />
            )}
          </View>
        ))}
      </DetailSection>
    </ScrollView>
  );
}
