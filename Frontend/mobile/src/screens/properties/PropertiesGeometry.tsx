import { unitName } from '@cad-gis-field/core/crs';
import type { Feature } from '@cad-gis-field/core/editing';
import type { Project } from '@cad-gis-field/core/model';
import { figuresOfShape } from '@cad-gis-field/core/tools';
import { useMemo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, NumberField, TextField } from '@/components';
import { figureTexts } from '@/i18n/figureText';
import type { Properties, TypedProperties } from './propertiesForm';
import { PropertiesVertices } from './PropertiesVertices';

interface Props {
  project: Project;
  feature: Feature;
  control: Control<TypedProperties, unknown, Properties>;
}

export function PropertiesGeometry({ project, feature, control }: Props): ReactElement {
  const { t } = useTranslation();
  const { entity, point } = feature;
  const figures = useMemo(() => figureTexts(figuresOfShape(entity), project), [entity, project]);
  const unit = unitName(project);
  return (
    <>
      {figures.map((figure) => (
        <DetailRow key={figure.label} {...figure} />
      ))}
      {point && (
        <View className="flex-row gap-2">
          <TextField
            className="flex-1"
            control={control}
            name="pointId"
            label={t('properties.pointId')}
          />
          <TextField
            className="flex-1"
            control={control}
            name="code"
            label={t('properties.code')}
          />
        </View>
      )}
      <PropertiesVertices type={entity.type} control={control} />
      {point && (
        <TextField control={control} name="description" label={t('properties.description')} />
      )}
      {entity.type === 'circle' && (
        <NumberField
          control={control}
          name="size"
          label={t('drawing.figures.radius')}
          unit={unit}
        />
      )}
      {entity.type === 'text' && (
        <>
          <TextField multiline control={control} name="text" label={t('drawing.tools.text')} />
          <NumberField control={control} name="size" label={t('drawing.text.height')} unit={unit} />
          <NumberField
            control={control}
            name="rotation"
            label={t('properties.rotation')}
            unit="°"
          />
        </>
      )}
    </>
  );
}
