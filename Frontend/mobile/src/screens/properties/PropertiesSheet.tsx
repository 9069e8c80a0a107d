import { changeFeature, type Feature } from '@cad-gis-field/core/editing';
import type { Project } from '@cad-gis-field/core/model';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttributesEditor, DetailSection, FormModal, useSavingForm } from '@/components';
import { commit } from '@/store/changes';
import { pickLabel } from '@/store/drawing/selecting';
import { pastLocks } from '@/store/layerActions';
import { patchOf, propertiesSchema, typedProperties } from './propertiesForm';
import { PropertiesGeometry } from './PropertiesGeometry';
import { PropertiesStyle } from './PropertiesStyle';

type Section = 'geometry' | 'style' | 'attributes';

interface Props {
  project: Project;
  feature: Feature;
  onClose: () => void;
}

export function PropertiesSheet({ project, onClose, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  // The edit is made against what the form was filled from, so a change meanwhile is refused.
  const [feature] = useState(props.feature);
  const [typed] = useState(() => typedProperties(feature));
  const [open, setOpen] = useState<Section | undefined>('geometry');
  const { control, saving, formState } = useSavingForm(propertiesSchema, typed, async (values) => {
    const change = changeFeature(feature, patchOf(feature, values));
    if (await pastLocks(() => commit(project.id, change))) onClose();
  });

  const { errors, submitCount } = formState;
  const refused = Object.keys(errors)[0];
  useEffect(() => {
    if (refused) setOpen(refused === 'attributes' ? 'attributes' : 'geometry');
  }, [refused, submitCount]);

  const section = (name: Section): { open: boolean; onToggle: () => void } => ({
    open: open === name,
    onToggle: () => setOpen(open === name ? undefined : name),
  });
  return (
    <FormModal
      title={pickLabel({ ...feature.entity, pointId: feature.point?.pointId })}
      contentClassName="gap-2 bg-page p-3"
      onClose={onClose}
      {...saving}
    >
      <DetailSection
        icon="shapes-outline"
        title={t('properties.geometry')}
        {...section('geometry')}
      >
        <PropertiesGeometry project={project} feature={feature} control={control} />
      </DetailSection>
      <DetailSection
        icon="color-palette-outline"
        title={t('properties.style')}
        {...section('style')}
      >
        <PropertiesStyle type={feature.entity.type} control={control} />
      </DetailSection>
      <DetailSection
        icon="pricetags-outline"
        title={t('common.attributes.title')}
        {...section('attributes')}
      >
        <AttributesEditor control={control} />
      </DetailSection>
    </FormModal>
  );
}
