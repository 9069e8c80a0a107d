import { addPoint, created } from '@cad-gis-field/core/editing';
import { coordOf, type PointRecord, type StakeoutResult } from '@cad-gis-field/core/model';
import type { Position } from '@cad-gis-field/core/position';
import { stakeoutResultOf } from '@cad-gis-field/core/stakeout';
import { i18n } from '@/i18n';
import { localDatabase, readNextPoint } from '@/services/storage';
import { colors } from '@/theme';
import { applyChange, commit, layerForPurpose, newId } from './changes';
import { useSettingsStore } from './settingsStore';

/** Stores a position as a point with the next ID and the last code, and gives that ID. */
export async function storeMeasuredPoint(projectId: string, position: Position): Promise<string> {
  const { coord, height, observation } = position;
  const { layerId, edits } = await layerForPurpose(projectId, 'measured-points', {
    name: i18n.t('position.measure.layer'),
    color: colors.success.DEFAULT,
  });
  const next = await readNextPoint(localDatabase, projectId);
  const point = addPoint({ id: newId(), projectId, layerId }, coordOf(coord[0], coord[1], height), {
    ...next,
    description: '',
    source: 'measured',
    heightSystem: observation.heightSystem,
    observation,
  });
  await commit(projectId, [...edits, ...point]);
  return next.pointId;
}

/** A result is final, so it is no step in the undo history. Staking again adds another. */
export async function storeStakeoutResult(
  target: PointRecord,
  position: Position,
): Promise<StakeoutResult> {
  const result = stakeoutResultOf(target, position, {
    id: newId(),
    updatedAt: new Date().toISOString(),
    toleranceM: useSettingsStore.getState().toleranceM,
  });
  await applyChange(target.projectId, [created('stakeoutResults', result)]);
  return result;
}
