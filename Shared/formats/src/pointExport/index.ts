export { type CoordinateForm, hasOwnAxes } from './axes';
export { cornersCsv, pointsCsv, stakeoutCsv, type NamedCorner, type StakedPoint } from './csv';
export { cornersPage, pointsPage, type PageWording } from './page';
