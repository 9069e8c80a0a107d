import type { ParcelFilters } from '@cad-gis-field/core/parcelSearch';

export type FieldValue = NonNullable<ParcelFilters['values']>[number];

const isSame = (a: FieldValue, b: FieldValue): boolean =>
  a.field === b.field && a.value === b.value;

export const isChosen = (values: FieldValue[], one: FieldValue): boolean =>
  values.some((other) => isSame(one, other));

export const toggled = (values: FieldValue[], one: FieldValue): FieldValue[] =>
  isChosen(values, one) ? values.filter((other) => !isSame(one, other)) : [...values, one];

export const hasAreaRange = ({ minAreaM2, maxAreaM2 }: ParcelFilters): boolean =>
  minAreaM2 !== undefined || maxAreaM2 !== undefined;

export const isFiltered = (filters: ParcelFilters): boolean =>
  Boolean(filters.values?.length || filters.within || hasAreaRange(filters));
