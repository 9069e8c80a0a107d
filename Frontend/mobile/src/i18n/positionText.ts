import { unitName } from '@cad-gis-field/core/crs';
import type { Grid } from '@cad-gis-field/core/model';
import { POOR_ACCURACY_M, type Position } from '@cad-gis-field/core/position';
import { formatFixed } from '@cad-gis-field/core/values';
import { i18n } from './index';
import type { position as wording } from './en/position';

/** "±0.02 m", in the project's unit. Rounded up, so that it never promises too much. */
export function accuracyText(accuracyM: number | null, grid: Grid): string {
  if (accuracyM === null) return i18n.t('position.unknownAccuracy');
  const length = accuracyM / grid.metresPerUnit;
  const decimals = length < 1 ? 2 : length < 100 ? 1 : 0;
  // Phones report single-precision figures, in which 0.05 is a little more than 0.05.
  const value = (Math.ceil(length * 10 ** decimals - 1e-3) / 10 ** decimals).toFixed(decimals);
  return i18n.t('position.accuracy', { value, unit: unitName(grid) });
}

export const lengthText = (length: number, grid: Grid, decimals = 3): string =>
  i18n.t('position.length', { value: formatFixed(length, decimals), unit: unitName(grid) });

/** Names the datum shift's part, which no better receiver would take away. */
export function accuracyPartsText({ observation, outsideShift }: Position, grid: Grid): string {
  const fix = accuracyText(observation.accuracyM, grid);
  if (observation.shift.accuracyM === 0) return i18n.t('position.parts.fixOnly', { fix });
  const shift = accuracyText(outsideShift ? null : observation.shift.accuracyM, grid);
  return i18n.t('position.parts.both', { fix, shift });
}

export const poorAccuracyText = (position: Position, grid: Grid): string =>
  i18n.t(position.accuracyM === null ? 'position.poor.unknown' : 'position.poor.message', {
    limit: POOR_ACCURACY_M,
    parts: accuracyPartsText(position, grid),
  });

interface Status {
  status: keyof typeof wording.status;
  staleSeconds?: number;
}

function ageText(seconds = 0): string {
  return seconds < 120
    ? i18n.t('position.seconds', { value: seconds })
    : i18n.t('position.minutes', { value: Math.floor(seconds / 60) });
}

export const statusLabel = ({ status, staleSeconds }: Status): string =>
  i18n.t(`position.status.${status}.label`, { age: ageText(staleSeconds) });

/** Why there is no live position, and what to do about it. */
export const statusHint = ({ status, staleSeconds }: Status): string =>
  i18n.t(`position.status.${status}.hint`, { age: ageText(staleSeconds) });
