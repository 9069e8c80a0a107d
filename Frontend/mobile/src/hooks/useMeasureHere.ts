import { useTranslation } from 'react-i18next';
import { accuracyText } from '@/i18n/positionText';
import { storeMeasuredPoint } from '@/store/measurements';
import { useProjectStore } from '@/store/projectStore';
import { showToast } from '@/store/toastStore';
import { useStoreFix, type FixAction } from './useStoreFix';

/** One tap stores the present position as a point of the open project. */
export function useMeasureHere(): FixAction {
  const { t } = useTranslation();
  const project = useProjectStore((state) => state.project);
  return useStoreFix(async (position) => {
    if (!project) return;
    const pointId = await storeMeasuredPoint(project.id, position);
    const accuracy = accuracyText(position.accuracyM, project);
    showToast(t('position.measure.stored', { pointId, accuracy }), { tone: 'success' });
  });
}
