import { measureParcel, type Feature } from '@cad-gis-field/core/editing';
import { shapeLength } from '@cad-gis-field/core/geometry';
import type { Grid } from '@cad-gis-field/core/model';
import { i18n } from '@/i18n';
import { lengthText } from '@/i18n/positionText';
import { areaFigure, parcelAreaText } from '../parcelText';

export interface Figure {
  label: string;
  value: string;
}

function differenceText(differenceM2: number, grid: Grid): string {
  const size = Math.abs(differenceM2);
  const sign = areaFigure(size, grid) === areaFigure(0, grid) ? '' : differenceM2 < 0 ? '−' : '+';
  return sign + parcelAreaText(size, grid);
}

/** The computed area and, where there is one, the registered area and computed less registered. */
export function areaFigures({ entity, parcel }: Feature, grid: Grid): Figure[] {
  const { t } = i18n;
  const { areaM2 } =
    parcel ?? (entity.type === 'polygon' ? measureParcel(entity, grid.metresPerUnit) : {});
  const registered = parcel?.registeredAreaM2;
  const computed = areaM2 === undefined ? t('parcelPanel.crossed') : parcelAreaText(areaM2, grid);
  const figures: Figure[] = [{ label: t('parcelPanel.computed'), value: computed }];
  if (registered === undefined) return figures;
  figures.push({ label: t('parcelPanel.registered'), value: parcelAreaText(registered, grid, 0) });
  if (areaM2 === undefined) return figures;
  const difference = differenceText(areaM2 - registered, grid);
  return [...figures, { label: t('parcelPanel.difference'), value: difference }];
}

export const perimeterFigure = ({ entity }: Feature, grid: Grid): Figure => ({
  label: i18n.t('parcelPanel.perimeter'),
  value: lengthText(shapeLength(entity), grid),
});

export const panelTitle = ({ parcel }: Feature): string =>
  parcel
    ? i18n.t('parcelPanel.title', { number: parcel.parcelNumber })
    : i18n.t('parcelPanel.polygon');
