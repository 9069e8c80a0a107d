import type { Problem } from '@cad-gis-field/core/problems';
import { dxfReader } from '../dxf';
import { geoJsonReader } from '../geojson';
import { kmlReader } from '../kml';
import { pointListReader } from '../pointList';
import { limitProblem, LIMITS } from '../reader';
import type { Answers, ByteSource, Pace, Reader } from '../reader';
import { headText } from '../text';
import { neverReadable, notPointList } from './foreignFiles';
import type { AxisSigns } from './orientation';
import { importProblem } from './problems';
import { entityCount, paceBetween } from './slices';
import { summarise, type Preview } from './summary';

export interface ImportFile extends ByteSource {
  name: string;
}

export interface ImportAnswers extends Answers {
  signs?: AxisSigns;
}

const HEAD_BYTES = 64 * 1024;
const READING_SHARE = 0.9;

/** Formats with a structure of their own. Any other text is tried as a point list. */
const READERS: Reader[] = [dxfReader, geoJsonReader, kmlReader];

function readerFor(head: Uint8Array): Reader {
  const foreign = neverReadable(head);
  if (foreign) throw importProblem(foreign);
  const reader = READERS.find((candidate) => candidate.recognises(head));
  if (reader) return reader;
  const other = notPointList(headText(head));
  if (other || !pointListReader.recognises(head)) throw importProblem(other ?? 'binary');
  return pointListReader;
}

export const nameWithoutExtension = (fileName: string): string =>
  fileName.replace(/(?!^)\.\w+$/, '');

/** Reads a file of any format, judged by its contents. Throws a `Problem` where it cannot. */
export async function readImport(
  file: ImportFile,
  answers: ImportAnswers,
  pace: Pace,
): Promise<Preview> {
  if (file.size > LIMITS.fileBytes) throw limitProblem('fileBytes');
  const reader = readerFor(await file.read(0, HEAD_BYTES));
  const reading = await reader.read(file, answers, paceBetween(pace, 0, READING_SHARE));
  if (entityCount(reading.layers) > LIMITS.entities) throw limitProblem('entities');

  // A reader that raises the axis question has also applied its answer.
  const ownAxes = reading.questions.some(({ topic }) => topic === 'axes');
  const { axes = 'en', signs = 'east-north' } = answers;
  if (!ownAxes) reading.questions.push({ topic: 'axes', value: axes, settled: true });
  return summarise(
    reading,
    nameWithoutExtension(file.name),
    { swapped: !ownAxes && axes === 'ne', signs },
    paceBetween(pace, READING_SHARE, 1),
  );
}

/** An empty preview is still shown: its bad rows and skipped objects say why, and an answer may help. */
export const previewProblem = (preview: Preview): Problem | undefined =>
  preview.layers.length === 0 ? importProblem('nothingToImport') : undefined;
