import type { PointRecord, StakeoutResult } from '@cad-gis-field/core/model';
import { isCurrentResult, verdictOfResult } from '@cad-gis-field/core/stakeout';
import { formatFixed } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';

const LOOKS = {
  'on-point': { tone: 'success', icon: 'checkmark-circle' },
  unconfirmed: { tone: 'pending', icon: 'help-circle' },
  away: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface Props {
  point: PointRecord;
  result: StakeoutResult;
  metresPerUnit: number;
}

export function ResultPill({ point, result, metresPerUnit }: Props): ReactElement {
  const { t } = useTranslation();
  if (!isCurrentResult(result, point)) {
    return <Pill tone="warning" icon="move" label={t('points.result.moved')} />;
  }
  const verdict = verdictOfResult(result, metresPerUnit);
  const deviation = formatFixed(result.horizDist);
  return <Pill {...LOOKS[verdict]} label={t(`points.result.pill.${verdict}`, { deviation })} />;
}
