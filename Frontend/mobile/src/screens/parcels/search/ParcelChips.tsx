import type { Bounds } from '@cad-gis-field/core/geometry';
import type { Grid } from '@cad-gis-field/core/model';
import { LONGEST_CODE, type Facet, type ParcelFilters } from '@cad-gis-field/core/parcelSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';
import { i18n } from '@/i18n';
import { areaFigure, parcelAreaText } from '../parcelText';
import { hasAreaRange, isChosen, isFiltered, toggled, type FieldValue } from './filterChoices';

const QUICK_FIELDS = 2;
const QUICK_VALUES = 8;

function rangeText({ minAreaM2: min, maxAreaM2: max }: ParcelFilters, grid: Grid): string {
  const area = parcelAreaText(max ?? min ?? 0, grid, 0);
  if (min === undefined) return i18n.t('parcels.filters.upTo', { area });
  if (max === undefined) return i18n.t('parcels.filters.from', { area });
  return i18n.t('parcels.filters.between', { min: areaFigure(min, grid, 0), area });
}

interface Props {
  grid: Grid;
  facets: Facet[];
  filters: ParcelFilters;
  /** What the drawing showed when the search began. */
  view?: Bounds;
  here: boolean;
  onFilters: (filters: ParcelFilters) => void;
  onHere: () => void;
}

export function ParcelChips(props: Props): ReactElement {
  const { grid, facets, filters, view, here, onFilters, onHere } = props;
  const { t } = useTranslation();
  const { values = [] } = filters;
  // "True" or "3" says nothing without its field's name, which the Filters sheet gives.
  const quick = facets
    .filter((facet) => facet.values.every(({ value }) => /^(?!true|false)\D/i.test(value)))
    .slice(0, QUICK_FIELDS)
    .flatMap(({ field, values: offered }) =>
      offered.slice(0, QUICK_VALUES).map(({ value }) => ({ field, value })),
    );
  const others = values.filter((one) => !isChosen(quick, one));
  const needsName = (one: FieldValue): boolean =>
    others.includes(one) || one.value.length <= LONGEST_CODE;

  return (
    <ChipRow>
      <Chip
        label={t('parcels.filters.all')}
        selected={!here && !isFiltered(filters)}
        onPress={() => onFilters({})}
      />
      <Chip
        icon="locate"
        label={t('parcels.here.chip')}
        accessibilityLabel={`${t('parcels.here.chip')}: ${t('parcels.here.label')}`}
        selected={here}
        onPress={onHere}
      />
      {view && (
        <Chip
          label={t('parcels.filters.inView')}
          selected={filters.within !== undefined}
          onPress={() => onFilters({ ...filters, within: filters.within ? undefined : view })}
        />
      )}
      {hasAreaRange(filters) && (
        <Chip
          selected
          label={rangeText(filters, grid)}
          onPress={() => onFilters({ ...filters, minAreaM2: undefined, maxAreaM2: undefined })}
        />
      )}
      {[...others, ...quick].map((one) => (
        <Chip
          key={JSON.stringify(one)}
          label={(needsName(one) ? t('parcels.fieldValue', one) : '') + one.value}
          selected={isChosen(values, one)}
          onPress={() => onFilters({ ...filters, values: toggled(values, one) })}
        />
      ))}
    </ChipRow>
  );
}
