import { boundsCentre, distanceBetween } from '@cad-gis-field/core/geometry';
import type { Coord, Project } from '@cad-gis-field/core/model';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, Pill, Text } from '@/components';
import type { ParcelFeature } from '@/store/parcels/parcelPlaces';
import { colors } from '@/theme';
import { distanceText, parcelAreaText } from '../parcelText';
import { cardFacts } from './cardFacts';
import { Highlighted } from './Highlighted';
import { ParcelThumbnail } from './ParcelThumbnail';

interface Props {
  project: Project;
  feature: ParcelFeature;
  sought?: string[];
  /** Says that the match is doubtful, or that another parcel has this number. */
  caution?: 'near' | 'repeated';
  origin?: Coord;
  onOpen: (id: string) => void;
}

export const ParcelCard = memo(function ParcelCard(props: Props): ReactElement {
  const { project, feature, sought = [], caution, origin, onOpen } = props;
  const { t } = useTranslation();
  const { parcel } = feature;
  const { use, places, reason } = cardFacts(parcel, project, sought);
  const distance = origin && distanceBetween(origin, boundsCentre(parcel.bounds));

  return (
    <Card className="mx-4 mb-2 p-0">
      <Pressable
        role="button"
        onPress={() => onOpen(parcel.id)}
        className="flex-row items-center gap-3 rounded-lg p-2.5 active:bg-rule"
      >
        <ParcelThumbnail feature={feature} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start justify-between gap-2">
            <Text numberOfLines={2} className="shrink text-lg font-bold leading-6">
              <Highlighted text={parcel.parcelNumber} sought={sought} />
            </Text>
            {use ? <Pill className="max-w-[45%]" label={use} /> : null}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text figures className="text-sm font-semibold">
              {parcel.areaM2 === undefined
                ? t('parcels.crossed')
                : parcelAreaText(parcel.areaM2, project)}
            </Text>
            {distance !== undefined && (
              <Text figures className="text-sm text-ink-soft">
                {distanceText(distance, project)}
              </Text>
            )}
          </View>
          <View className="flex-row items-center gap-1">
            <Text numberOfLines={2} className="flex-1 text-sm text-ink-soft">
              <Highlighted text={places.join(' · ')} sought={sought} />
            </Text>
            <Icon name="chevron-forward" size={18} color={colors.ink.soft} />
          </View>
          {reason && (
            <Text numberOfLines={2} className="text-sm text-ink-soft">
              {t('parcels.fieldValue', { field: reason[0] })}
              <Highlighted text={reason[1]} sought={sought} />
            </Text>
          )}
          {caution && (
            <Text className="text-xs font-semibold text-warning-deep">
              {t(`parcels.${caution}`)}
            </Text>
          )}
        </View>
      </Pressable>
    </Card>
  );
});
