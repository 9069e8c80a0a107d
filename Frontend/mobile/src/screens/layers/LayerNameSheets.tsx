import { leastUsedColor, nameField } from '@cad-gis-field/core/layers';
import type { Layer } from '@cad-gis-field/core/model';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormModal, TextField, useSavingForm } from '@/components';
import { ColorChoice } from '@/components/layers/ColorChoice';
import { createLayer, renameLayer } from '@/store/layerEdits';
import { useProjectStore } from '@/store/projectStore';

interface Props {
  title: string;
  label: string;
  submitLabel?: string;
  name?: string;
  /** The others, whose names are taken. */
  others: { name: string }[];
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function NameSheet({
  label,
  name = '',
  others,
  onSave,
  children,
  ...sheet
}: Props): ReactElement {
  const schema = z.object({ name: nameField(others.map((other) => other.name)) });
  const { control, saving } = useSavingForm(schema, { name }, async (values) => {
    await onSave(values.name);
    sheet.onClose();
  });
  return (
    <FormModal {...sheet} {...saving}>
      <TextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label={label}
        returnKeyType="done"
        onSubmitEditing={saving.onSubmit}
      />
      {children}
    </FormModal>
  );
}

export function NewLayerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const layers = useProjectStore((state) => state.layers);
  const [color, setColor] = useState(() => leastUsedColor(layers));
  return (
    <NameSheet
      title={t('layers.form.newTitle')}
      label={t('layers.form.name')}
      submitLabel={t('layers.form.add')}
      others={layers}
      onSave={(name) => createLayer(name, color)}
      onClose={onClose}
    >
      <ColorChoice value={color} onChange={setColor} />
    </NameSheet>
  );
}

interface RenameProps {
  layer: Layer;
  onClose: () => void;
}

export function RenameLayerSheet({ layer, onClose }: RenameProps): ReactElement {
  const { t } = useTranslation();
  const layers = useProjectStore((state) => state.layers);
  return (
    <NameSheet
      title={t('layers.form.renameTitle')}
      label={t('layers.form.name')}
      name={layer.name}
      others={layers.filter(({ id }) => id !== layer.id)}
      onSave={(name) => renameLayer(layer.id, name)}
      onClose={onClose}
    />
  );
}
