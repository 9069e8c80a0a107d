export { type CoordinateForm, hasOwnAxes } from './axes';
export { pointsCsv, stakeoutCsv, type StakedPoint } from './csv';
export { pointsPage, type PageWording } from './page';
