import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '@/components';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { cancelImportStep, closeImport, useImportStore } from '@/store/importStore';
import { useProjectStore } from '@/store/projectStore';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const project = useProjectStore((state) =>
    state.project?.id === projectId ? state.project : undefined,
  );
  const preview = useImportStore((state) => state.preview);
  const step = useImportStore((state) => state.step);
  useEffect(() => closeImport, []);

  function showDrawing(params: Routes['Drawing']): void {
    if (!navigation.isFocused()) return;
    const [tabs] = navigation.getState().routes;
    const drawing = { name: 'Drawing', params } as const;
    navigation.reset({ index: 1, routes: [{ name: 'Tabs', key: tabs.key }, drawing] });
  }

  const title = t('common.screens.Import');
  if (step === 'saving' || (step && !preview)) {
    const cancel = (
      <Button variant="secondary" label={t('common.cancel')} onPress={cancelImportStep} />
    );
    return (
      <Screen title={title} dock={cancel}>
        <ImportProgress step={step} />
      </Screen>
    );
  }
  if (preview) return <ImportReview preview={preview} project={project} onDone={showDrawing} />;
  return <ImportStart projectName={project?.name} />;
}
