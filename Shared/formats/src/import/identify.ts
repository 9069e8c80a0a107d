import { importFormatSchema, type ImportFormat } from '@cad-gis-field/core/model';
import { dxfReader } from '../dxf';
import { geoJsonReader } from '../geojson';
import { kmlReader } from '../kml';
import { pointListReader } from '../pointList';
import type { ByteSource, Reader } from '../reader';
import { headText } from '../text';
import { neverReadable, notPointList } from './foreignFiles';
import type { ImportProblemName } from './problems';

type Identity =
  | { format: ImportFormat; reader: Reader; refusal?: undefined }
  | { format?: ImportFormat; reader?: undefined; refusal: ImportProblemName };

const HEAD_BYTES = 64 * 1024;

/** Formats with a structure of their own. Any other text is tried as a point list. */
const READERS: { format: ImportFormat; reader: Reader }[] = [
  { format: 'dxf', reader: dxfReader },
  { format: 'geojson', reader: geoJsonReader },
  { format: 'kml', reader: kmlReader },
];

/** The refusal of a format that has no reader yet is named after it. */
const refused = (refusal: ImportProblemName): Identity => ({
  refusal,
  format: importFormatSchema.safeParse(refusal).data,
});

/** Judges by contents alone. */
export async function identify(file: ByteSource): Promise<Identity> {
  const head = await file.read(0, HEAD_BYTES);
  const foreign = neverReadable(head);
  if (foreign) return refused(foreign);
  const structured = READERS.find(({ reader }) => reader.recognises(head));
  if (structured) return structured;
  const other = notPointList(headText(head));
  if (other || !pointListReader.recognises(head)) return refused(other ?? 'binary');
  return { format: 'points', reader: pointListReader };
}
