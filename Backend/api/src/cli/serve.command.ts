import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createServer } from '../app.server';
import { CommandError } from './command.error';

const portSchema = z.coerce.number().int().min(0).max(65535);

function listenAdvice(code: string | undefined, host: string, port: number): string | undefined {
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${port} is already in use. Stop the program that holds it, or set PORT to another.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Set PORT to another.`;
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
      return `HOST "${host}" is not an address of this computer.`;
  }
}

export async function serve(args: string[]): Promise<number> {
  parseArgs({ args });
  const host = process.env.HOST || '127.0.0.1';
  const { data: port } = portSchema.safeParse(process.env.PORT || 3000);
  if (port === undefined) throw new CommandError('PORT must be a whole number from 0 to 65535.');

  const app = await createServer(join(import.meta.dirname, '..', 'web'));
  try {
    await app.listen(port, host);
  } catch (error) {
    await app.close();
    const advice = listenAdvice((error as NodeJS.ErrnoException).code, host, port);
    throw advice ? new CommandError(advice) : error;
  }
  app.useLogger(['error', 'warn']);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(`Cad Gis Field is running at ${await app.getUrl()}`);
  return 0;
}
