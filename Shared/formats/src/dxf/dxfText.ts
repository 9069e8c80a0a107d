import { getBOMEncoding, isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { sourceOfBytes, type Answers, type ByteSource, type Pace, type Question } from '../reader';
import { headText, readText } from '../text';
import { isBinaryDxf, readBinaryAsText } from './binary';
import { dxfProblem } from './problems';

const EDGE_BYTES = 64 * 1024;
/** AutoCAD 2007, from which text is UTF-8 whatever code page the header names. */
const FIRST_UTF8_VERSION = 'AC1021';

/** The WHATWG labels of the code pages that are not simply `windows-` and their number. */
const ENCODINGS: Record<string, string> = {
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  GB2312: 'gbk',
  BIG5: 'big5',
  KSC5601: 'euc-kr',
  MACINTOSH: 'macintosh',
};

const headerValue = (head: string, name: string): string | undefined =>
  new RegExp(String.raw`\$${name}\s+\d+\s+(\S+)`, 'i').exec(head)?.[1].toUpperCase();

function declaredEncoding(head: Uint8Array, answers: Answers): string | undefined {
  const text = headText(head);
  const page = headerValue(text, 'DWGCODEPAGE')?.replace(/^(ANSI|DOS)_?/, '');
  if (!page || (headerValue(text, 'ACADVER') ?? '') >= FIRST_UTF8_VERSION) return undefined;
  if (/^(125\d|874)$/.test(page)) return answers.encoding ?? `windows-${page}`;
  const label = page.startsWith('ISO')
    ? page.replace(/^ISO_?8859_?-?/, 'iso-8859-')
    : ENCODINGS[page];
  return label && (answers.encoding ?? label);
}

/** Leaves off any junk after the end marker, and refuses a cut file before it is all read. */
async function upToEnd(source: ByteSource): Promise<ByteSource> {
  const start = Math.max(0, source.size - EDGE_BYTES);
  const tail = isomorphicDecode(await source.read(start, source.size));
  const marker = /0[ \t]*[\r\n]+[ \t]*(EOF|ENDSEC(?=\s*$))/i.exec(tail);
  if (!marker) throw dxfProblem('truncated');
  if (/SECTION/i.test(tail.slice(marker.index))) return source;
  const size = start + marker.index + marker[0].length;
  return { size, read: (from, to) => source.read(from, Math.min(to, size)) };
}

/** Hands a text or binary DXF file to `take` as pieces of text. Gives any encoding question. */
export async function readDxfText(
  source: ByteSource,
  answers: Answers,
  pace: Pace,
  take: (text: string) => void,
): Promise<Question[]> {
  const head = await source.read(0, EDGE_BYTES);
  if (!isBinaryDxf(head)) {
    const whole = getBOMEncoding(head)?.startsWith('utf-16') ? source : await upToEnd(source);
    const declared = declaredEncoding(head, answers);
    return (await readText(whole, { declared, answers, pace }, take)).questions;
  }
  const questions: Question[] = [];
  let options: { declared?: string } | undefined;
  await readBinaryAsText(source, async (slice, fractionDone) => {
    options ??= { declared: declaredEncoding(slice, answers) };
    const paceSlice = (): Promise<void> => pace(fractionDone);
    const outcome = await readText(
      sourceOfBytes(slice),
      { ...options, answers, pace: paceSlice },
      take,
    );
    if (questions.length === 0) questions.push(...outcome.questions);
  });
  return questions;
}
