import type { Project } from '@cad-gis-field/core/model';
import { isOpenEnded } from '@cad-gis-field/core/tools';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components';
import { figureTexts } from '@/i18n/figureText';
import { cancelDraft, draw } from '@/store/drawing/drafting';
import { inOrder, useDrawingStore } from '@/store/drawing/drawingStore';
import { clearSelection } from '@/store/drawing/selecting';
import { useProjectStore } from '@/store/projectStore';
import { readoutOf } from './readout';

const endOperation = (): void =>
  useDrawingStore.setState({ operation: undefined, aim: undefined, lastSnap: undefined });

/** Says what is wanted next, with the live figures and the way to end it. */
export function ReadoutBar({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const state = useDrawingStore();
  const draft = useProjectStore(({ personal }) => personal.draft);
  const { prompt, figures } = useMemo(() => readoutOf(state, draft), [state, draft]);
  const texts = figureTexts(figures, project);
  const { operation, selection } = state;

  return (
    <View className="min-h-[72px] flex-row items-center bg-primary-deep py-1 pl-3 pr-2">
      <View className="flex-1">
        <Text
          aria-live="polite"
          numberOfLines={texts.length > 0 ? 1 : 2}
          className={
            texts.length > 0 ? 'text-sm font-semibold text-white' : 'font-semibold text-white'
          }
        >
          {prompt}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          {texts.map(({ label, value }) => (
            <View key={label} accessible>
              <Text className="text-[11px] leading-[14px] text-primary-tint">{label}</Text>
              <Text figures className="text-[15px] font-bold leading-5 text-white">
                {value}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {draft && (
        <IconButton
          variant="header"
          icon="close"
          label={t('drawing.draft.cancel')}
          onPress={() => inOrder(cancelDraft)}
        />
      )}
      {draft && isOpenEnded(draft.tool) && (
        <Button
          className="px-3"
          variant="light"
          label={t('drawing.finish')}
          onPress={() => inOrder(() => draw({ type: 'finish' }))}
        />
      )}
      {operation && (
        <Button
          variant="light"
          label={t(operation.kind === 'vertices' ? 'common.done' : 'common.cancel')}
          onPress={() => inOrder(endOperation)}
        />
      )}
      {!draft && !operation && selection.length > 0 && (
        <IconButton
          variant="header"
          icon="close"
          label={t('drawing.select.clear')}
          onPress={() => inOrder(clearSelection)}
        />
      )}
    </View>
  );
}
