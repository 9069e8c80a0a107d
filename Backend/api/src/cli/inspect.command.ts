import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { Problem } from '@cad-gis-field/core/problems';
import { readImport, type ImportAnswers, type Preview } from '@cad-gis-field/formats/import';
import { parseInspectOptions } from './inspect.options';
import { describePreview } from './inspect.report';

const FILE_ERRORS = new Map([
  ['ENOENT', 'There is no such file.'],
  ['EISDIR', 'This is a folder, not a file.'],
  ['EACCES', 'This user may not read this file.'],
]);

async function previewFile(path: string, answers: ImportAnswers): Promise<Preview> {
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    const read = async (start: number, end: number): Promise<Uint8Array> => {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
      const { bytesRead } = await handle.read(bytes, 0, bytes.length, start);
      return bytes.subarray(0, bytesRead);
    };
    return await readImport({ name: basename(path), size, read }, answers, async () => {});
  } finally {
    await handle.close();
  }
}

function reasonOf(error: unknown): string {
  if (error instanceof Problem) return error.message;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return FILE_ERRORS.get(code) ?? `This file could not be read: ${message}`;
}

export async function inspect(args: string[]): Promise<number> {
  const { files, answers, full } = parseInspectOptions(args);
  let exitCode = 0;
  for (const file of files) {
    const report: { error?: string } = await previewFile(file, answers).then(
      (preview) => describePreview(preview, answers, full),
      (error) => ({ format: null, error: reasonOf(error) }),
    );
    if (report.error) exitCode = 1;
    console.log(JSON.stringify({ file, ...report }));
  }
  return exitCode;
}
