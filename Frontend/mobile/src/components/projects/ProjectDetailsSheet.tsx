import { unitName } from '@cad-gis-field/core/crs';
import { sameContent, updated } from '@cad-gis-field/core/editing';
import type { Project } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { dateTimeText } from '@/i18n/dateText';
import { commit, deleteProject } from '@/store/changes';
import { confirm } from '@/store/dialogStore';
import { showProblem, showToast } from '@/store/toastStore';
import {
  attributeRows,
  AttributesEditor,
  attributesField,
  Button,
  DetailRow,
  FormModal,
  Text,
  TextField,
  useSavingForm,
} from '..';
import { projectNameField } from './projectName';

const schema = z.object({ name: projectNameField, attributes: attributesField });

interface Props {
  project: Project;
  onClose: () => void;
  /** Offers to delete the project, which suits no screen that is showing it. */
  deletable?: boolean;
}

export function ProjectDetailsSheet({ project, onClose, deletable }: Props): ReactElement {
  const { t } = useTranslation();
  const { name } = project;
  const typed = { name, attributes: attributeRows(project.attributes) };
  const { control, saving } = useSavingForm(schema, typed, async (values) => {
    const edit = updated('projects', project, values);
    if (!sameContent(edit.before, edit.after)) await commit(project.id, [edit]);
    onClose();
  });

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('projects.delete.title', { name }),
      message: t('projects.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    await deleteProject(project.id);
    onClose();
    showToast(t('projects.delete.done', { name }));
  }

  return (
    <FormModal title={t('projects.details.title')} onClose={onClose} {...saving}>
      <TextField control={control} name="name" label={t('projects.name')} />
      <View className="gap-2 rounded-lg bg-field p-3">
        <DetailRow label={t('crs.code', { epsg: project.crsEpsg })} value={project.crs.name} />
        <DetailRow label={t('projects.details.units')} value={unitName(project)} />
        {project.shift && (
          <DetailRow label={t('projects.details.shift')} value={project.shift.name} />
        )}
        <DetailRow
          label={t('projects.details.created')}
          value={dateTimeText(new Date(project.createdAt))}
        />
      </View>
      <View className="gap-2">
        <Text role="heading" className="font-bold">
          {t('common.attributes.title')}
        </Text>
        <AttributesEditor control={control} />
      </View>
      {deletable && (
        <Button
          variant="caution"
          icon="trash-outline"
          label={t('projects.delete.action')}
          onPress={() => remove().catch(showProblem)}
        />
      )}
    </FormModal>
  );
}
