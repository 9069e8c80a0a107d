import type { Grid, PointRecord } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, DetailSection, Segmented, Sheet, Text } from '@/components';
import { lengthText } from '@/i18n/positionText';
import { setNorthUp, useStakeoutStore } from '@/store/stakeoutStore';
import { ToleranceSection } from '../settings/ToleranceSection';

interface Props {
  grid: Grid;
  target: PointRecord;
  onClose: () => void;
}

export function StakeoutOptionsSheet({ grid, target, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const northUp = useStakeoutStore((preferences) => preferences.northUp);
  return (
    <Sheet title={t('stakeout.options')} onClose={onClose} contentClassName="gap-3 bg-page">
      <DetailSection icon="locate" title={t('stakeout.design', { pointId: target.pointId })}>
        <DetailRow label={t('position.details.east')} value={lengthText(target.e, grid)} />
        <DetailRow label={t('position.details.north')} value={lengthText(target.n, grid)} />
      </DetailSection>
      <DetailSection icon="compass-outline" title={t('stakeout.arrow.title')}>
        <Segmented
          label={t('stakeout.arrow.title')}
          options={[
            { value: false, label: t('stakeout.arrow.compass') },
            { value: true, label: t('stakeout.arrow.northUp') },
          ]}
          value={northUp}
          onChange={setNorthUp}
        />
        <Text className="text-sm text-ink-soft">{t('stakeout.arrow.hint')}</Text>
      </DetailSection>
      <ToleranceSection projectUnits={grid.units} />
    </Sheet>
  );
}
