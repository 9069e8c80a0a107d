import type { Grid, PointRecord, StakeoutResult } from '@cad-gis-field/core/model';
import { isCurrentResult, verdictOfResult } from '@cad-gis-field/core/stakeout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../Pill';

const LOOKS = {
  'on-point': { tone: 'success', icon: 'checkmark-circle' },
  unconfirmed: { tone: 'pending', icon: 'help-circle' },
  away: { tone: 'danger', icon: 'alert-circle' },
  moved: { tone: 'neutral', icon: 'move' },
} as const;

interface Props {
  result: StakeoutResult;
  target: PointRecord;
  grid: Grid;
}

export function ResultPill({ result, target, grid }: Props): ReactElement {
  const { t } = useTranslation();
  const state = isCurrentResult(result, target)
    ? verdictOfResult(result, grid.metresPerUnit)
    : 'moved';
  return <Pill {...LOOKS[state]} label={t(`stakeout.result.states.${state}`)} />;
}
