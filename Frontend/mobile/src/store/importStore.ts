import { findCrs } from '@cad-gis-field/core/crs';
import type { ImportJob, Units } from '@cad-gis-field/core/model';
import {
  formatOf,
  nameWithoutExtension,
  questionOf,
  readImport,
  type ImportAnswers,
  type ImportTotals,
  type Preview,
} from '@cad-gis-field/formats/import';
import type { Pace, Question } from '@cad-gis-field/formats/reader';
import { create } from 'zustand';
import { problemText } from '@/i18n/problemText';
import { pickFile, type PickedFile } from '@/services/files/pickFile';
import { importBatches, type ImportOrder } from '@/services/import/importBatches';
import { screenPace } from '@/services/import/pacing';
import { localDatabase, writeImportJob } from '@/services/storage';
import { commitBatches, newId } from './changes';
import { queryClient } from './queryClient';
import { showProblem } from './toastStore';

export interface ImportOptions {
  leftOut: string[];
  /** Makes a project although the screen was opened from one. */
  separate: boolean;
  name: string;
  projectEpsg?: number;
  projectUnits?: Units;
}

interface ImportState extends ImportOptions {
  file?: PickedFile;
  answers: ImportAnswers;
  preview?: Preview;
  step?: 'reading' | 'saving';
  fraction: number;
  /** While this is set, any preview on show is of earlier answers. */
  readError?: unknown;
  saveError?: unknown;
}

export const IMPORT_JOBS_KEY = ['importJobs'];

/** A larger file's preview is dropped before it is read again, so that only one is in memory. */
const KEPT_WHILE_READING_BYTES = 10 * 1024 * 1024;

const NO_FILE: ImportState = { leftOut: [], separate: false, name: '', answers: {}, fraction: 0 };

export const useImportStore = create<ImportState>(() => NO_FILE);
const { getState, setState } = useImportStore;

let running: AbortController | undefined;

/** Starts a step in place of any other. A step that has been replaced can change no state. */
function begin(step: ImportState['step']) {
  running?.abort();
  const controller = (running = new AbortController());
  const update = (state: Partial<ImportState>): void => {
    if (running === controller) setState(state);
  };
  setState({ step, fraction: 0, saveError: undefined });
  const pace: Pace = screenPace(controller.signal, (fraction) => update({ fraction }));
  return { pace, update, signal: controller.signal };
}

function jobOf({ name, uri }: PickedFile, outcome: Partial<ImportJob>): ImportJob {
  const updatedAt = new Date().toISOString();
  return { id: newId(), fileName: name, fileRef: uri, status: 'done', updatedAt, ...outcome };
}

function recordFailure(
  file: PickedFile,
  error: unknown,
  format?: ImportJob['format'],
): Promise<void> {
  const job = jobOf(file, { status: 'failed', error: problemText(error), format });
  return writeImportJob(localDatabase, job).then(
    () => queryClient.invalidateQueries({ queryKey: IMPORT_JOBS_KEY }),
    showProblem,
  );
}

const isOpenAxes = ({ topic, settled }: Question): boolean => topic === 'axes' && !settled;

async function read(file: PickedFile): Promise<void> {
  const { pace, update, signal } = begin('reading');
  const axesWereOpen = getState().preview?.questions.some(isOpenAxes);
  if (file.size > KEPT_WHILE_READING_BYTES) update({ preview: undefined });
  try {
    const preview = await readImport(file, getState().answers, pace);
    // Naming a code column says nothing of which coordinate comes first.
    if (axesWereOpen) questionOf(preview, 'axes')!.settled = false;
    update({ preview, step: undefined, readError: undefined });
  } catch (readError) {
    update({ step: undefined, readError });
    if (signal.aborted || getState().preview) return;
    await recordFailure(file, readError, await formatOf(file));
  }
}

export function cancelImportStep(): void {
  running?.abort();
}

/** Stops any work, and forgets the file. */
export function closeImport(): void {
  running?.abort();
  running = undefined;
  getState().file?.release();
  setState(NO_FILE, true);
}

export async function chooseImportFile(): Promise<void> {
  const file = await pickFile().catch(showProblem);
  if (!file) return;
  closeImport();
  setState({ file, name: nameWithoutExtension(file.name) });
  await read(file);
}

const inDegrees = ({ epsg }: ImportAnswers): boolean => findCrs(epsg ?? 0)?.kind === 'geographic';

/** Confirming what was already read needs no second reading. */
function changesReading(preview: Preview, given: ImportAnswers, patch: ImportAnswers): boolean {
  return (Object.keys(patch) as (keyof ImportAnswers)[]).some((key) => {
    if (key === 'parcels') return false;
    // A system matters to a reader only for how finely it flattens a drawing's curves.
    if (key === 'epsg') return preview.format === 'dxf' && inDegrees(given) !== inDegrees(patch);
    return key === 'signs' || String(questionOf(preview, key)?.value) !== String(patch[key]);
  });
}

export async function answerImport(patch: ImportAnswers): Promise<void> {
  const { file, preview, answers, step, readError } = getState();
  setState({ answers: { ...answers, ...patch } });
  if (file && (!preview || step || readError || changesReading(preview, answers, patch)))
    await read(file);
}

export const setImportOptions = (options: Partial<ImportOptions>): void => setState(options);

/** Stores the import whole, or not at all: it then resolves to undefined, with `saveError` set. */
export async function saveImport(order: ImportOrder): Promise<ImportTotals | undefined> {
  const { file, preview, step } = getState();
  if (!file || !preview || step) return undefined;
  const { pace, update } = begin('saving');
  const { format } = preview;
  try {
    const { batches, totals } = await importBatches(localDatabase, order, pace);
    const importJob = jobOf(file, { projectId: order.projectId, format });
    await commitBatches(order.projectId, batches, { importJob });
    return totals;
  } catch (saveError) {
    update({ step: undefined, saveError });
    await recordFailure(file, saveError, format);
    return undefined;
  }
}
