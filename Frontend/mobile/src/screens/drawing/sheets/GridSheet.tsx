import { unitName } from '@cad-gis-field/core/crs';
import type { Project } from '@cad-gis-field/core/model';
import { decimalField, formatExact } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormModal, NumberField, useSavingForm } from '@/components';
import { i18n } from '@/i18n';
import { setPersonal, useProjectStore } from '@/store/projectStore';

const MIN_SPACING = 0.001;
const schema = z.object({
  spacing: decimalField.refine((spacing) => spacing >= MIN_SPACING, {
    error: () => i18n.t('snapping.grid.tooFine', { least: MIN_SPACING }),
  }),
  originE: decimalField,
  originN: decimalField,
});

interface Props {
  project: Project;
  onClose: () => void;
}

/** Saving also switches the grid on, as nobody sets up one that they do not want. */
export function GridSheet({ project, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const snap = useProjectStore((state) => state.personal.snap);
  const { spacing, originE, originN } = snap.grid;
  const typed = {
    spacing: formatExact(spacing),
    originE: formatExact(originE),
    originN: formatExact(originN),
  };
  const { control, saving } = useSavingForm(schema, typed, async (grid) => {
    await setPersonal({ snap: { grid, modes: { ...snap.modes, grid: true } } });
    onClose();
  });
  return (
    <FormModal title={t('snapping.grid.title')} onClose={onClose} {...saving}>
      {(['spacing', 'originE', 'originN'] as const).map((name) => (
        <NumberField
          key={name}
          control={control}
          name={name}
          label={t(`snapping.grid.${name}`)}
          unit={unitName(project)}
        />
      ))}
    </FormModal>
  );
}
