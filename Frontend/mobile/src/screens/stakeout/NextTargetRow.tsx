import { distanceBetween } from '@cad-gis-field/core/geometry';
import type { Grid, PointRecord } from '@cad-gis-field/core/model';
import type { Position } from '@cad-gis-field/core/position';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text } from '@/components';
import { lengthText } from '@/i18n/positionText';
import { colors } from '@/theme';
import { CardButton } from './CardButton';

interface Props {
  grid: Grid;
  from: Position;
  next: PointRecord;
  onChoose: (point: PointRecord) => void;
}

export function NextTargetRow({ grid, from, next, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const distance = lengthText(distanceBetween(from.coord, [next.e, next.n]), grid, 1);
  return (
    <CardButton onPress={() => onChoose(next)}>
      <Icon name="flag-outline" size={22} color={colors.primary.deep} />
      <Text numberOfLines={1} className="flex-1 font-semibold">
        {t('stakeout.next', { pointId: next.pointId })}
      </Text>
      <Text figures className="text-sm text-ink-soft">
        {t('stakeout.away', { distance })}
      </Text>
    </CardButton>
  );
}
