import type { Project } from '@cad-gis-field/core/model';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner, EmptyState, ErrorState, LoadingState, Text } from '@/components';
import { useLivePosition } from '@/hooks/useLivePosition';
import { accuracyText, lengthText, statusHint, statusLabel } from '@/i18n/positionText';
import { parcelsAround } from '@/store/parcels/parcelPlaces';
import { useProjectStore } from '@/store/projectStore';
import { ParcelCard } from './ParcelCard';

/** With a very poor fix, half the town could be meant. */
const FURTHEST_M = 50;
const MOST_SHOWN = 12;

interface Props {
  project: Project;
  onOpen: (id: string) => void;
}

/** The parcel that holds the position, and those it could as well be in. It follows each fix. */
export function ParcelsHere({ project, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const live = useLivePosition();
  const tileRevision = useProjectStore((state) => state.tileRevision);
  const position = live.status === 'live' ? live.position : undefined;
  const reach = Math.min(live.accuracy ?? 0, FURTHEST_M / project.metresPerUnit);
  const { data, error, refetch } = useQuery({
    queryKey: ['parcelsHere', position?.coord, reach, tileRevision],
    queryFn: () => parcelsAround(position!.coord, reach),
    enabled: position !== undefined && tileRevision > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!position) {
    return <EmptyState icon="locate" title={statusLabel(live)} message={statusHint(live)} />;
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <LoadingState />;
  if (data.length === 0) {
    const message = t('parcels.here.outsideHint');
    return <EmptyState icon="locate" title={t('parcels.here.outside')} message={message} />;
  }

  const toBoundary = Math.min(...data.map((one) => one.toBoundary));
  const doubt =
    live.accuracy === undefined
      ? t('parcels.here.unknown')
      : toBoundary <= live.accuracy &&
        t('parcels.here.close', {
          distance: lengthText(toBoundary, project, 2),
          accuracy: accuracyText(position.accuracyM, project),
        });
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4 py-3.5">
        <Text role="heading" className="text-sm font-semibold">
          {t(doubt ? 'parcels.here.perhaps' : 'parcels.here.heading')}
        </Text>
        {doubt ? <Banner tone="warning" message={doubt} /> : null}
      </View>
      {data.slice(0, MOST_SHOWN).map(({ feature }) => (
        <ParcelCard key={feature.parcel.id} project={project} feature={feature} onOpen={onOpen} />
      ))}
    </ScrollView>
  );
}
