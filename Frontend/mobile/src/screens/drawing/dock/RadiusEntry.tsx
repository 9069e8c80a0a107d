import { unitName } from '@cad-gis-field/core/crs';
import type { Project } from '@cad-gis-field/core/model';
import { decimalField } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { IconButton, NumberField, Text, useSavingForm } from '@/components';
import { draw } from '@/store/drawing/drafting';
import { inOrder } from '@/store/drawing/drawingStore';

const schema = z.object({ radius: decimalField });

export function RadiusEntry({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const label = t('drawing.figures.radius');
  const { control, saving } = useSavingForm(schema, { radius: '' }, ({ radius }) =>
    inOrder(() => draw({ type: 'radius', radius })),
  );
  return (
    <View className="mt-1 flex-row gap-1">
      <NumberField
        hideLabel
        className="flex-1"
        control={control}
        name="radius"
        label={label}
        leading={<Text className="font-bold text-primary-deep">{label}</Text>}
        unit={unitName(project)}
        onSubmitEditing={saving.onSubmit}
      />
      <IconButton
        variant="tinted"
        icon="return-down-back"
        label={t('drawing.entry.addCircle')}
        onPress={saving.onSubmit}
      />
    </View>
  );
}
