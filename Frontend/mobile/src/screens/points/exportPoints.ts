import { unitName } from '@cad-gis-field/core/crs';
import type { PointRecord, Project, StakeoutResult } from '@cad-gis-field/core/model';
import {
  hasOwnAxes,
  pointsCsv,
  pointsPage,
  stakeoutCsv,
  type CoordinateForm,
  type StakedPoint,
} from '@cad-gis-field/formats/pointExport';
import type { Pace } from '@cad-gis-field/formats/reader';
import { i18n } from '@/i18n';
import { dateTimeText } from '@/i18n/dateText';
import { shareCsv, sharePdf } from '@/services/export/exportFile';
import { exportFileName } from '@/services/export/fileName';
import { localDatabase, readRecord } from '@/services/storage';
import { choose, type Choice } from '@/store/dialogStore';
import { dismissToast, showToast } from '@/store/toastStore';

interface Contents {
  project: Project;
  points: PointRecord[];
  /** The table's rows, filtered and in order. */
  shown: PointRecord[];
  results: StakeoutResult[];
}

const { t } = i18n;
const PROGRESS_EVERY_MS = 100;

async function shareWritten(
  fileName: string,
  write: (pace: Pace) => Promise<string>,
): Promise<void> {
  let shownAt = Date.now();
  const csv = await write(async (fractionDone) => {
    if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
    showToast(t('points.export.working', { percent: Math.round(fractionDone * 100) }));
    await new Promise((drawn) => setTimeout(drawn));
    shownAt = Date.now();
  });
  dismissToast();
  await shareCsv(fileName, csv);
}

const fileNameOf = ({ name }: Project, contents: 'points' | 'results', extension: string): string =>
  exportFileName(name, `${t(`points.export.${contents}File`)}.${extension}`);

function exportPdf({ project, points, shown }: Contents): Promise<void> {
  const page = pointsPage(shown, {
    title: project.name,
    notes: [
      t('points.export.system', {
        name: project.crs.name,
        epsg: project.crsEpsg,
        unit: unitName(project),
      }),
      t('points.export.scope', {
        shown: shown.length,
        total: points.length,
        time: dateTimeText(new Date()),
      }),
    ],
    ellipsoidalNote: t('points.export.ellipsoidal'),
    headings: t('points.columns', { returnObjects: true }),
  });
  return sharePdf(fileNameOf(project, 'points', 'pdf'), page);
}

async function exportResults({ project, points, results }: Contents): Promise<void> {
  const live = new Map(points.map((point) => [point.id, point]));
  const staked: StakedPoint[] = [];
  for (const result of results) {
    // A deleted point's tombstone still names it.
    const target =
      live.get(result.targetPointId) ??
      (await readRecord(localDatabase, 'points', result.targetPointId));
    staked.push({ pointId: target?.pointId ?? '', code: target?.code ?? '', result });
  }
  await shareWritten(fileNameOf(project, 'results', 'csv'), (pace) =>
    stakeoutCsv(staked, project, pace),
  );
}

/** Asks which file is wanted, then writes it and hands it to the device. */
export async function exportPoints(contents: Contents): Promise<void> {
  const { project, points, shown, results } = contents;
  const csv = (form: CoordinateForm) => () =>
    shareWritten(fileNameOf(project, 'points', 'csv'), (pace) =>
      pointsCsv(shown, project, form, pace),
    );

  const choices: Choice<() => Promise<void>>[] = [];
  const offer = (
    name: 'csv' | 'official' | 'pdf' | 'results',
    icon: Choice<unknown>['icon'],
    value: () => Promise<void>,
  ): void => {
    const detail = t(`points.export.${name}Detail`, {
      epsg: project.crsEpsg,
      count: results.length,
    });
    choices.push({ label: t(`points.export.${name}`), detail, icon, value });
  };
  if (shown.length > 0) {
    offer('csv', 'grid-outline', csv('east-north'));
    if (hasOwnAxes(project)) offer('official', 'swap-horizontal', csv('official'));
    offer('pdf', 'document-text-outline', () => exportPdf(contents));
  }
  if (results.length > 0) offer('results', 'flag-outline', () => exportResults(contents));

  const write = await choose({
    title: t('points.export.title', { count: shown.length }),
    message: shown.length < points.length ? t('points.export.filtered') : undefined,
    choices,
  });
  await write?.();
}
