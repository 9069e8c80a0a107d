import { open, type FileHandle } from 'node:fs/promises';
import { basename } from 'node:path';
import { Problem } from '@cad-gis-field/core/problems';
import { formatOf, readImport, type ImportFile } from '@cad-gis-field/formats/import';
import { parseInspectOptions, type InspectOptions } from './inspect.options';
import { describePreview } from './inspect.report';

const FILE_ERRORS = new Map([
  ['ENOENT', 'There is no such file.'],
  ['EISDIR', 'This is a folder, not a file.'],
  ['EACCES', 'This user may not read this file.'],
]);

async function importFileOf(path: string, handle: FileHandle): Promise<ImportFile> {
  const { size } = await handle.stat();
  const read = async (start: number, end: number): Promise<Uint8Array> => {
    const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
    const { bytesRead } = await handle.read(bytes, 0, bytes.length, start);
    return bytes.subarray(0, bytesRead);
  };
  return { name: basename(path), size, read };
}

function reasonOf(error: unknown): string {
  if (error instanceof Problem) return error.message;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return FILE_ERRORS.get(code) ?? `This file could not be read: ${message}`;
}

async function reportOn(path: string, options: InspectOptions): Promise<object> {
  let handle: FileHandle | undefined;
  let file: ImportFile | undefined;
  try {
    handle = await open(path);
    file = await importFileOf(path, handle);
    return describePreview(await readImport(file, options.answers, async () => {}), options);
  } catch (error) {
    return { format: (file && (await formatOf(file))) ?? null, error: reasonOf(error) };
  } finally {
    await handle?.close();
  }
}

export async function inspect(args: string[]): Promise<number> {
  const options = parseInspectOptions(args);
  let exitCode = 0;
  for (const file of options.files) {
    const report: { error?: string } = await reportOn(file, options);
    if (report.error) exitCode = 1;
    console.log(JSON.stringify({ file, ...report }));
  }
  return exitCode;
}
