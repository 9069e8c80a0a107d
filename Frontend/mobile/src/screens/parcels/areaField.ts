import { decimalMarkOf } from '@cad-gis-field/core/parcels';
import { optionalDecimalField } from '@cad-gis-field/core/values';
import { z } from 'zod';
import { i18n } from '@/i18n';

/** Areas are shown with grouped digits, so a comma here may well mean thousands. */
const TWO_READINGS = /^[1-9]\d{0,2},\d{3}$/;

function ungrouped(typed: string): string {
  const mark = decimalMarkOf([typed]);
  return mark ? typed.replaceAll(mark === '.' ? ',' : '.', ' ') : typed;
}

/** An area that may be left out, also as a register writes it: `2.992,00` or `5,010.50`. */
export const areaField = z
  .string()
  .trim()
  .refine((typed) => !TWO_READINGS.test(typed), { error: () => i18n.t('parcels.areaTwoReadings') })
  .transform(ungrouped)
  .pipe(optionalDecimalField);
