import type { PointRecord } from '@cad-gis-field/core/model';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '@/components';
import { TargetSheet } from '@/components/stakeout/TargetSheet';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useTargets } from '@/hooks/useTargets';
import type { ScreenProps } from '@/navigation/routes';
import { StakeoutOptionsSheet } from './StakeoutOptionsSheet';
import { StakeoutTarget } from './StakeoutTarget';

export function StakeoutScreen({ route, navigation }: ScreenProps<'Stakeout'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, targetId, pointIds } = route.params;
  const { project, ...opening } = useOpenProject(projectId);
  const { targets, ...loading } = useTargets(projectId, pointIds);
  const [sheet, setSheet] = useState<'list' | 'options' | undefined>(targetId ? undefined : 'list');
  const index = useMemo(
    () => targets?.points.findIndex((point) => point.id === targetId) ?? -1,
    [targets?.points, targetId],
  );
  useScreenAwake();

  const title = t('common.screens.Stakeout');
  const failed = [opening, loading].find(({ error }) => error);
  if (failed || !project || !targets) {
    return (
      <Screen title={title}>
        {failed ? <ErrorState error={failed.error} onRetry={failed.retry} /> : <LoadingState />}
      </Screen>
    );
  }
  if (targets.points.length === 0) {
    return (
      <Screen title={title} subtitle={project.name}>
        <EmptyState
          icon="flag-outline"
          title={t('stakeout.noPoints')}
          message={t('stakeout.noPointsHint')}
        >
          <Button
            label={t('stakeout.importPoints')}
            onPress={() => navigation.navigate('Import', { projectId })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const target: PointRecord | undefined = targets.points[index];
  const choose = (point: PointRecord): void => navigation.setParams({ targetId: point.id });
  const close = (): void => setSheet(undefined);
  return (
    <>
      {target ? (
        <StakeoutTarget
          project={project}
          targets={targets}
          index={index}
          onChoose={choose}
          onOpen={setSheet}
        />
      ) : (
        <Screen title={title} subtitle={project.name}>
          <EmptyState icon="flag-outline" title={t('stakeout.noTarget')}>
            <Button icon="list" label={t('stakeout.choose')} onPress={() => setSheet('list')} />
          </EmptyState>
        </Screen>
      )}
      {sheet === 'list' && (
        <TargetSheet
          grid={project}
          targets={targets}
          chosen={target}
          onChoose={choose}
          onClose={close}
        />
      )}
      {sheet === 'options' && target && (
        <StakeoutOptionsSheet grid={project} target={target} onClose={close} />
      )}
    </>
  );
}
