import type { Project } from '@cad-gis-field/core/model';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { openProject, useProjectStore } from '@/store/projectStore';

interface OpenProject {
  /** Undefined until it is open. */
  project: Project | undefined;
  error: unknown;
  retry: () => void;
}

/** Keeps a screen's project open whenever that screen is in front. */
export function useOpenProject(projectId: string): OpenProject {
  const [error, setError] = useState<unknown>();
  const retry = useCallback(() => {
    setError(undefined);
    openProject(projectId).catch(setError);
  }, [projectId]);
  useFocusEffect(retry);
  const project = useProjectStore((state) =>
    state.project?.id === projectId ? state.project : undefined,
  );
  return { project, error, retry };
}
