import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState, Screen } from '@/components';
import { useOpenProject } from '@/hooks/useOpenProject';
import type { ScreenProps } from '@/navigation/routes';
import { ParcelSearch } from './search/ParcelSearch';

export function ParcelSearchScreen({ route }: ScreenProps<'ParcelSearch'>): ReactElement {
  const { t } = useTranslation();
  const { project, error, retry } = useOpenProject(route.params.projectId);
  return project ? (
    <ParcelSearch project={project} view={route.params.view} />
  ) : (
    <Screen title={t('parcels.title')}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
