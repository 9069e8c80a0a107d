import { unitName } from '@cad-gis-field/core/crs';
import { normaliseDegrees, toDegrees } from '@cad-gis-field/core/geometry';
import type { Project } from '@cad-gis-field/core/model';
import { decimalField } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { View } from '@/canvas';
import { FormModal, NumberField, TextField, useSavingForm } from '@/components';
import { draw, keepDraft } from '@/store/drawing/drafting';
import { inOrder } from '@/store/drawing/drawingStore';

const schema = z.object({ text: z.string(), height: decimalField });
const READABLE_PX = 12;

/** The text starts upright on the screen, at a size that reads at the present zoom. */
export function TextSheet({ project, view }: { project: Project; view: View }): ReactElement {
  const { t } = useTranslation();
  const height = String(Number((READABLE_PX * view.scale).toPrecision(1)));
  const rotation = normaliseDegrees(toDegrees(view.rotation));
  const { control, saving } = useSavingForm(schema, { text: '', height }, (typed) =>
    draw({ type: 'text', rotation, ...typed }),
  );
  return (
    <FormModal
      title={t('drawing.text.title')}
      submitLabel={t('drawing.text.add')}
      onClose={() => void inOrder(() => keepDraft(undefined))}
      {...saving}
    >
      <TextField
        autoFocus
        multiline
        control={control}
        name="text"
        label={t('drawing.tools.text')}
      />
      <NumberField
        control={control}
        name="height"
        label={t('drawing.text.height')}
        unit={unitName(project)}
      />
    </FormModal>
  );
}
