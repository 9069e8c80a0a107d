import type { Feature } from '@cad-gis-field/core/editing';
import type { Project } from '@cad-gis-field/core/model';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, ErrorBanner, Text } from '@/components';
import { openParcel } from '@/store/parcels/parcelPanelStore';
import { neighboursOf } from '@/store/parcels/parcelPlaces';
import { useProjectStore } from '@/store/projectStore';
import { showProblem } from '@/store/toastStore';

export function ParcelNeighbours(props: { project: Project; feature: Feature }): ReactElement {
  const { project, feature } = props;
  const { t } = useTranslation();
  const tileRevision = useProjectStore((state) => state.tileRevision);
  const { data, error } = useQuery({
    queryKey: ['neighbours', feature.entity.id, tileRevision],
    queryFn: () => neighboursOf(project, feature),
    gcTime: 0,
  });
  return (
    <ScrollView contentContainerClassName="flex-row flex-wrap gap-2 px-4 py-3">
      <ErrorBanner error={error} />
      {data?.length === 0 && <Text className="text-ink-soft">{t('parcelPanel.noNeighbours')}</Text>}
      {data?.map(({ parcel: { id, parcelNumber } }) => (
        <Button
          key={id}
          className="min-w-[30%] max-w-full"
          variant="secondary"
          label={parcelNumber}
          accessibilityLabel={t('parcelPanel.title', { number: parcelNumber })}
          onPress={() => openParcel(id).catch(showProblem)}
        />
      ))}
    </ScrollView>
  );
}
