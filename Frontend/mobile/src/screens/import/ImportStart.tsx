import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, DetailSection, ErrorBanner, Pill, Screen, Text } from '@/components';
import { recentTimeText } from '@/i18n/dateText';
import { localDatabase, readImportJobs } from '@/services/storage';
import { chooseImportFile, IMPORT_JOBS_KEY, useImportStore } from '@/store/importStore';

const RECENT_JOBS = 5;

function RecentImports(): ReactElement | null {
  const { t } = useTranslation();
  const { data: jobs } = useQuery({
    queryKey: IMPORT_JOBS_KEY,
    queryFn: () => readImportJobs(localDatabase, RECENT_JOBS),
    gcTime: 0,
  });
  if (!jobs?.length) return null;
  return (
    <DetailSection icon="time-outline" title={t('import.start.recent')}>
      {jobs.map(({ id, fileName, status, updatedAt }) => (
        <View key={id} className="flex-row items-center gap-3 border-t border-rule pt-3">
          <View className="flex-1">
            <Text numberOfLines={1} className="font-semibold">
              {fileName}
            </Text>
            <Text className="text-sm text-ink-soft">{recentTimeText(updatedAt)}</Text>
          </View>
          {status === 'done' ? (
            <Pill tone="success" icon="checkmark-circle" label={t('import.start.done')} />
          ) : (
            <Pill tone="danger" icon="alert-circle" label={t('import.start.notDone')} />
          )}
        </View>
      ))}
    </DetailSection>
  );
}

/** Before a file is chosen, and after one could not be read. */
export function ImportStart({ projectName }: { projectName?: string }): ReactElement {
  const { t } = useTranslation();
  const file = useImportStore((state) => state.file);
  const error = useImportStore((state) => state.readError);
  const dock = (
    <Button
      className="min-h-14"
      icon="folder-open-outline"
      label={t(file ? 'import.start.another' : 'import.start.choose')}
      onPress={chooseImportFile}
    />
  );
  return (
    <Screen
      title={t('common.screens.Import')}
      subtitle={projectName && t('import.into', { name: projectName })}
      dock={dock}
    >
      <ScrollView contentContainerClassName="gap-3 p-4">
        {file && (
          <DetailSection
            icon="document-outline"
            title={t('import.start.failed', { name: file.name })}
          >
            <ErrorBanner error={error} />
          </DetailSection>
        )}
        <DetailSection icon="download-outline" title={t('import.start.title')}>
          <Text className="text-ink-soft">{t('import.start.message')}</Text>
        </DetailSection>
        <RecentImports />
      </ScrollView>
    </Screen>
  );
}
