import { cornersOf, nearestCorner, walkFrom } from '@cad-gis-field/core/boundary';
import type { Feature } from '@cad-gis-field/core/editing';
import type { Coord, Project } from '@cad-gis-field/core/model';
import { pastLocks } from '../layerActions';
import { readLivePosition, subscribeToLivePosition } from '../livePosition';
import { requestPosition } from '../positionStore';
import { queryClient } from '../queryClient';
import { pointsQuery, stakeoutResultsQuery } from '../recordQueries';
import { ensureCornerPoints } from './cornerPoints';

const FIRST_FIX_WAIT_MS = 2000;

/** Asks for the permission that staking needs anyway, and gives a first fix a moment to arrive. */
async function whereNow(): Promise<Coord | undefined> {
  if (readLivePosition().status === 'not-asked') await requestPosition();
  if (readLivePosition().status === 'waiting') {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(finish, FIRST_FIX_WAIT_MS);
      const stop = subscribeToLivePosition(() => readLivePosition().position && finish());
      function finish(): void {
        clearTimeout(timer);
        stop();
        resolve();
      }
    });
  }
  return readLivePosition().position?.coord;
}

/**
 * The points to stake round a polygon, from the corner picked or else the nearest. Undefined
 * where the user left the corners' layer locked.
 */
export async function cornerRound(
  project: Project,
  feature: Feature,
  picked?: number,
): Promise<string[] | undefined> {
  if (feature.entity.type !== 'polygon') return undefined;
  const corners = cornersOf(feature.entity);
  // Read now, Stakeout's lists do not queue behind the packing and drawing of the new points.
  const [at] = await Promise.all([
    whereNow(),
    queryClient.prefetchQuery(pointsQuery(project.id)),
    queryClient.prefetchQuery(stakeoutResultsQuery(project.id)),
  ]);
  const start =
    corners.find(({ number }) => number === picked) ?? nearestCorner(corners, at ?? corners[0].at);
  let ids: string[] = [];
  if (!(await pastLocks(async () => (ids = await ensureCornerPoints(project, feature))))) return;
  return [...new Set(walkFrom(corners, start).map(({ number }) => ids[number - 1]))];
}
