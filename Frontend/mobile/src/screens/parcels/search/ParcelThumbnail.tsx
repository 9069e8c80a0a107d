import { boundsAround, boundsCentre, type Bounds } from '@cad-gis-field/core/geometry';
import type { Shape } from '@cad-gis-field/core/model';
import { KIND } from '@cad-gis-field/core/tiles';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sketchOf } from '@/screens/projects/sketch';
import { loadReachableTiles } from '@/store/drawing/tilesInUse';
import { grown, type ParcelFeature } from '@/store/parcels/parcelPlaces';
import { useProjectStore } from '@/store/projectStore';
import { colors } from '@/theme';

const SIZE = 68;
/** More outlines than this would only grey the picture. */
const MOST_OUTLINES = 60;

const sideOf = ([minE, minN, maxE, maxN]: Bounds): number => Math.max(maxE - minE, maxN - minN);

async function outlinesOver(area: Bounds): Promise<Shape[]> {
  const polygons = (await loadReachableTiles(area)).flatMap((tile) =>
    tile
      .entitiesIn(area)
      .filter((entity) => tile.arrays.kinds[entity] === KIND.polygon)
      .map((entity) => ({ tile, entity })),
  );
  return (polygons.length > MOST_OUTLINES ? [] : polygons).map(({ tile, entity }) => ({
    type: 'polygon',
    geometry: { parts: [tile.pathsOf(entity)] },
  }));
}

/** The parcel among the outlines round it, north up. */
export function ParcelThumbnail({ feature }: { feature: ParcelFeature }): ReactElement {
  const { entity, parcel } = feature;
  const tileRevision = useProjectStore((state) => state.tileRevision);
  const frame = useMemo(
    () => boundsAround(boundsCentre(parcel.bounds), sideOf(parcel.bounds) * 0.6),
    [parcel],
  );
  const own = useMemo(() => sketchOf([entity], SIZE, frame).lines, [entity, frame]);
  const { data: around } = useQuery({
    queryKey: ['parcelSketch', entity.id, tileRevision],
    queryFn: async () =>
      sketchOf(await outlinesOver(grown(frame, sideOf(frame) / 8)), SIZE, frame).lines,
    gcTime: 10_000,
  });

  return (
    <View aria-hidden className="overflow-hidden rounded-lg border border-rule bg-tray">
      <Svg width={SIZE} height={SIZE} strokeLinejoin="round">
        {around ? (
          <Path d={around} fill="none" stroke={colors.outline} strokeWidth={0.6} opacity={0.7} />
        ) : null}
        <Path
          d={own}
          fill={colors.primary.DEFAULT}
          fillOpacity={0.22}
          fillRule="evenodd"
          stroke={colors.primary.DEFAULT}
          strokeWidth={1.8}
        />
      </Svg>
    </View>
  );
}
