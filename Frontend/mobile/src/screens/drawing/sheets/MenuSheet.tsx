import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet } from '@/components';

interface Props {
  projectId: string;
  onSheet: (sheet: 'layers' | 'snapping' | 'details' | 'makeParcels' | undefined) => void;
}

export function MenuSheet({ projectId, onSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  function importFile(): void {
    onSheet(undefined);
    navigation.navigate('Import', { projectId });
  }
  return (
    <Sheet
      title={t('drawing.menu.title')}
      contentClassName="gap-0 p-0"
      onClose={() => onSheet(undefined)}
    >
      <ListRow icon="download-outline" label={t('drawing.menu.import')} onPress={importFile} />
      <ListRow
        icon="layers-outline"
        label={t('drawing.menu.layers')}
        onPress={() => onSheet('layers')}
      />
      <ListRow
        icon="scan-outline"
        label={t('parcelMaking.title')}
        onPress={() => onSheet('makeParcels')}
      />
      <ListRow
        icon="magnet-outline"
        label={t('snapping.title')}
        onPress={() => onSheet('snapping')}
      />
      <ListRow
        icon="information-circle-outline"
        label={t('drawing.menu.details')}
        onPress={() => onSheet('details')}
      />
    </Sheet>
  );
}
