import { coordOf, type Coord } from '@cad-gis-field/core/model';
import { decimalField, formatFixed, optionalDecimalField } from '@cad-gis-field/core/values';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import type { Camera } from '@/canvas';
import { IconButton, NumberField, Text, useSavingForm } from '@/components';
import { inOrder, useDrawingStore, type DrawingState } from '@/store/drawing/drawingStore';
import { enterVertex } from '@/store/drawing/vertexInput';
import { useProjectStore } from '@/store/projectStore';

const schema = z.object({ e: decimalField, n: decimalField, h: optionalDecimalField });

function placeInHand({ aim, operation, stored }: DrawingState): Coord | undefined {
  if (aim) return aim.at;
  if (operation?.kind === 'move') return operation.base;
  if (operation?.kind === 'vertices') return operation.handle?.at;
  return stored && 'position' in stored.shape.geometry ? stored.shape.geometry.position : undefined;
}

interface Props {
  camera: Camera;
  /** Stands above the fields until typing starts: typed coordinates are never snapped. */
  children: ReactNode;
}

/** A typed vertex. The empty fields show the place last aimed at or entered. */
export function CoordinateEntry({ camera, children }: Props): ReactElement {
  const { t } = useTranslation();
  const lastVertex = useProjectStore(({ personal }) => personal.draft?.vertices.at(-1));
  const shown = useDrawingStore(placeInHand) ?? lastVertex;
  const { control, reset, saving, setFocus } = useSavingForm(
    schema,
    { e: '', n: '', h: '' },
    async ({ e, n, h }) => {
      if (!(await inOrder(() => enterVertex(coordOf(e, n, h))))) return;
      reset();
      camera.reveal([e, n]);
    },
  );
  const typing = Object.values(useWatch({ control })).some(Boolean);

  const fieldFor = (name: 'e' | 'n' | 'h', next: () => void, hint?: string): ReactElement => (
    <NumberField
      hideLabel
      className="flex-1"
      control={control}
      name={name}
      label={t(`drawing.entry.${name}.label`)}
      leading={
        <Text className="font-bold text-primary-deep">{t(`drawing.entry.${name}.letter`)}</Text>
      }
      placeholder={hint}
      submitBehavior="submit"
      onSubmitEditing={next}
    />
  );

  return (
    <View className="gap-1">
      {typing ? (
        <View className="flex-row gap-1">
          {fieldFor('h', saving.onSubmit, t('drawing.entry.h.hint'))}
          <IconButton
            icon="backspace-outline"
            label={t('drawing.entry.clear')}
            onPress={() => reset()}
          />
        </View>
      ) : (
        children
      )}
      <View className="flex-row gap-1">
        {fieldFor('e', () => setFocus('n'), shown && formatFixed(shown[0]))}
        {fieldFor('n', saving.onSubmit, shown && formatFixed(shown[1]))}
        <IconButton
          variant="tinted"
          icon="return-down-back"
          label={t('drawing.entry.add')}
          onPress={saving.onSubmit}
        />
      </View>
    </View>
  );
}
