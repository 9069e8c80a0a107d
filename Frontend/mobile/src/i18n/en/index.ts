import { common } from './common';
import { crs } from './crs';
import { drawing } from './drawing';
import { importing } from './import';
import { layers } from './layers';
import { map } from './map';
import { parcelMaking } from './parcelMaking';
import { parcelPanel, parcels } from './parcels';
import { points } from './points';
import { position } from './position';
import { projects } from './projects';
import { properties } from './properties';
import { settings } from './settings';
import { snapping } from './snapping';
import { stakeout } from './stakeout';

export const en = {
  common,
  crs,
  drawing,
  import: importing,
  layers,
  map,
  parcelMaking,
  parcelPanel,
  parcels,
  points,
  position,
  projects,
  properties,
  settings,
  snapping,
  stakeout,
} as const;
