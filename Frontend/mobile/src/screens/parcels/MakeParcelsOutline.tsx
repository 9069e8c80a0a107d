import { boundsAround, boundsCentre } from '@cad-gis-field/core/geometry';
import type { Project } from '@cad-gis-field/core/model';
import type { FoundOutlines, Outline } from '@cad-gis-field/core/parcels';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Chip, Input, Text } from '@/components';
import { areaText } from '@/i18n/figureText';
import { colors } from '@/theme';
import { sketchOf } from '../projects/sketch';

const SIZE = 96;
/** The picture's width, in the outline's. */
const WIDTH_SHOWN = 1.6;
const MOST_NEIGHBOURS = 60;
const MOST_NUMBERS = 8;

interface Props {
  project: Project;
  outline: Outline;
  surroundings: FoundOutlines['surroundingsOf'];
  position: number;
  number: string;
  onNumber: (number: string) => void;
}

/** An outline that needs its number from the user, pictured among its neighbours. */
export function MakeParcelsOutline(props: Props): ReactElement {
  const { project, outline, surroundings, position, number, onNumber } = props;
  const { t } = useTranslation();
  const { numbers, doubtful, selfCrossing, area } = outline;
  const [own, others] = useMemo(() => {
    const { bounds, shape } = outline;
    const width = Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
    const frame = boundsAround(boundsCentre(bounds), (width * WIDTH_SHOWN) / 2);
    const near = surroundings(frame).slice(0, MOST_NEIGHBOURS);
    return [[shape], near].map((shapes) => sketchOf(shapes, SIZE, frame).lines);
  }, [outline, surroundings]);
  const reason = doubtful
    ? t('parcelMaking.doubtful')
    : t('parcelMaking.labels', { count: numbers.length });

  return (
    <View className="flex-row gap-3 border-t border-rule px-4 py-3">
      <View
        accessible
        role="img"
        aria-label={t('parcelMaking.picture', { position })}
        className="self-start overflow-hidden rounded-lg border border-rule bg-tray"
      >
        <Svg width={SIZE} height={SIZE} fill="none" strokeLinejoin="round">
          <Path d={others} stroke={colors.outline} strokeWidth={0.8} />
          <Path
            d={own}
            fill={colors.primary.tint}
            fillRule="evenodd"
            stroke={colors.primary.deep}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      <View className="flex-1 gap-1">
        <Text className="font-semibold">{reason}</Text>
        <Text figures className="text-sm text-ink-soft">
          {selfCrossing ? t('parcelMaking.noArea') : areaText(area, project)}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {numbers.slice(0, MOST_NUMBERS).map((choice) => (
            <Chip
              key={choice}
              label={choice}
              selected={choice === number}
              onPress={() => onNumber(choice === number ? '' : choice)}
            />
          ))}
        </View>
        <Input
          label={t('parcelMaking.numberOf', { position })}
          placeholder={t('parcelMaking.number')}
          autoCapitalize="characters"
          value={number}
          onChangeText={onNumber}
        />
      </View>
    </View>
  );
}
