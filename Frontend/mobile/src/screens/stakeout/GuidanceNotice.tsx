import type { Grid } from '@cad-gis-field/core/model';
import { isPoor } from '@cad-gis-field/core/position';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { PositionNotice } from '@/components/position/PositionNotice';
import { accuracyPartsText } from '@/i18n/positionText';
import type { LivePosition } from '@/store/livePosition';
import type { LiveGuidance } from './useGuidance';

interface Props {
  grid: Grid;
  live: LivePosition;
  guidance: LiveGuidance;
}

/** At most one warning: about the position, or else why "on point" is not green. */
export function GuidanceNotice({ grid, live, guidance }: Props): ReactElement {
  const { t } = useTranslation();
  const { verdict, position } = guidance;
  if (verdict !== 'unconfirmed' || isPoor(position.accuracyM) || position.outsideArea) {
    return <PositionNotice live={live} grid={grid} />;
  }
  const parts = accuracyPartsText(position, grid);
  return <Banner tone="warning" message={t('stakeout.unconfirmedHint', { parts })} />;
}
