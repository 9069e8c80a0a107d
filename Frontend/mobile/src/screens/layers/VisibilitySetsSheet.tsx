import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Sheet, Text } from '@/components';
import { confirm } from '@/store/dialogStore';
import { useProjectStore } from '@/store/projectStore';
import { deleteVisibilitySet, saveVisibilitySet } from '@/store/visibilitySets';
import { colors } from '@/theme';
import { NameSheet } from './LayerNameSheets';

export function VisibilitySetsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sets = useProjectStore((state) => state.personal.visibilitySets);
  const [naming, setNaming] = useState(false);

  async function update(name: string): Promise<void> {
    const title = t('layers.sets.updateTitle', { name });
    if (!(await confirm({ title, confirmLabel: t('layers.sets.replace') }))) return;
    if (await saveVisibilitySet(name)) onClose();
  }

  async function remove(name: string): Promise<void> {
    const agreed = await confirm({
      title: t('layers.sets.deleteTitle', { name }),
      message: t('layers.sets.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await deleteVisibilitySet(name);
  }

  return (
    <Sheet
      title={t('layers.tools.sets')}
      onClose={onClose}
      contentClassName="gap-0 p-0"
      footer={<Button icon="add" label={t('layers.sets.save')} onPress={() => setNaming(true)} />}
    >
      <Text className="p-4 text-ink-soft">{t('layers.sets.hint')}</Text>
      {sets.map(({ name }) => (
        <View key={name} className="min-h-14 flex-row items-center border-t border-rule pl-4 pr-1">
          <Text numberOfLines={2} className="flex-1 font-semibold">
            {name}
          </Text>
          <IconButton
            icon="save-outline"
            color={colors.primary.DEFAULT}
            label={t('layers.sets.update', { name })}
            onPress={() => update(name)}
          />
          <IconButton
            icon="trash-outline"
            color={colors.danger.deep}
            label={t('layers.sets.delete', { name })}
            onPress={() => remove(name)}
          />
        </View>
      ))}
      {naming && (
        <NameSheet
          title={t('layers.sets.newTitle')}
          label={t('layers.sets.name')}
          others={sets}
          onSave={saveVisibilitySet}
          onClose={() => setNaming(false)}
        />
      )}
    </Sheet>
  );
}
