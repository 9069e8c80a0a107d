import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DockedSearch,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  SpeedDial,
} from '@/components';
import { ProjectDetailsSheet } from '@/components/projects/ProjectDetailsSheet';
import { useProjects } from '@/hooks/useRecords';
import { searchProjects } from './projectList';
import { ProjectMonths } from './ProjectMonths';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summaries, error, refetch } = useProjects();
  const [query, setQuery] = useState('');
  const [detailsId, setDetailsId] = useState<string>();

  const title = t('common.screens.Projects');
  const create = {
    label: t('projects.create'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('NewProject'),
  } as const;
  const bringIn = {
    label: t('projects.import'),
    icon: 'download-outline',
    onPress: () => navigation.navigate('Import', {}),
  } as const;

  if (!summaries) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  if (summaries.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="folder-open-outline"
          title={t('projects.empty')}
          message={t('projects.emptyHint')}
        >
          <Button {...create} />
          <Button {...bringIn} variant="secondary" />
        </EmptyState>
      </Screen>
    );
  }

  const found = searchProjects(summaries, query);
  const detailed = summaries.find(({ project }) => project.id === detailsId)?.project;
  return (
    <Screen
      title={title}
      dock={<DockedSearch label={t('projects.search')} value={query} onChange={setQuery} />}
    >
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('projects.noMatch')}
          message={t('projects.noMatchHint')}
        />
      ) : (
        <ProjectMonths
          // Each search starts at the top, with all its months open.
          key={query}
          summaries={found}
          allOpen={query.trim() !== ''}
          onOpen={(projectId) => navigation.navigate('Drawing', { projectId })}
          onDetails={setDetailsId}
        />
      )}
      <SpeedDial label={t('projects.add')} actions={[create, bringIn]} />
      {detailed && (
        <ProjectDetailsSheet deletable project={detailed} onClose={() => setDetailsId(undefined)} />
      )}
    </Screen>
  );
}
