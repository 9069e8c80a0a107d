import type { ImportFormat } from '@cad-gis-field/core/model';
import type { ParcelFields } from '@cad-gis-field/core/parcels';
import type { Problem } from '@cad-gis-field/core/problems';
import { limitProblem, LIMITS, readingAhead } from '../reader';
import type { Answers, ByteSource, Pace } from '../reader';
import { identify } from './identify';
import type { AxisSigns } from './orientation';
import { importProblem } from './problems';
import { entityCount, paceBetween } from './slices';
import { summarise, type Preview } from './summary';

export interface ImportFile extends ByteSource {
  name: string;
}

export interface ImportAnswers extends Answers {
  signs?: AxisSigns;
  parcels?: ParcelFields;
}

const READING_SHARE = 0.9;

export const nameWithoutExtension = (fileName: string): string =>
  fileName.replace(/(?!^)\.\w+$/, '');

/** For the record of a file that could not be read. Undefined where even that is unknown. */
export const formatOf = (file: ByteSource): Promise<ImportFormat | undefined> =>
  identify(file).then(
    ({ format }) => format,
    () => undefined,
  );

/** Reads a file of any format, judged by its contents. Throws a `Problem` where it cannot. */
export async function readImport(
  file: ImportFile,
  answers: ImportAnswers,
  pace: Pace,
): Promise<Preview> {
  if (file.size > LIMITS.fileBytes) throw limitProblem('fileBytes');
  const source = readingAhead(file);
  const { reader, refusal } = await identify(source);
  if (!reader) throw importProblem(refusal);
  const reading = await reader.read(source, answers, paceBetween(pace, 0, READING_SHARE));
  if (entityCount(reading.layers) > LIMITS.entities) throw limitProblem('entities');

  // A reader that raises the axis question has also applied its answer.
  const ownAxes = reading.questions.some(({ topic }) => topic === 'axes');
  const { axes = 'en', signs = 'east-north' } = answers;
  if (!ownAxes) reading.questions.push({ topic: 'axes', value: axes, settled: true });
  const preview = await summarise(
    reading,
    nameWithoutExtension(file.name),
    { swapped: !ownAxes && axes === 'ne', signs },
    paceBetween(pace, READING_SHARE, 1),
  );
  await pace(1);
  return preview;
}

/** An empty preview is still shown: its bad rows and skipped objects say why, and an answer may help. */
export const previewProblem = (preview: Preview): Problem | undefined =>
  preview.layers.length === 0 ? importProblem('nothingToImport') : undefined;
