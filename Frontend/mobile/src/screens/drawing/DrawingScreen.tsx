import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState, Screen } from '@/components';
import { useOpenProject } from '@/hooks/useOpenProject';
import type { ScreenProps } from '@/navigation/routes';
import { DrawingWorkspace } from './DrawingWorkspace';

export function DrawingScreen({ route: { params } }: ScreenProps<'Drawing'>): ReactElement {
  const { t } = useTranslation();
  const { project, error, retry } = useOpenProject(params.projectId);
  if (project) return <DrawingWorkspace key={project.id} project={project} focus={params} />;
  return (
    <Screen title={t('common.screens.Drawing')}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
