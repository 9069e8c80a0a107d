import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildIfStale } from './freshness.mjs';
import { APP, exitUnless, readJson, requireInstalled, ROOT, runTool } from './run.mjs';

const SERVER = join(ROOT, 'dist', 'server');
const WEB = join(ROOT, 'dist', 'web');
const COMMON_INPUTS = ['Shared', 'package-lock.json', 'scripts/lib/build.mjs'];

export function buildServer() {
  return buildIfStale(SERVER, ['Backend', ...COMMON_INPUTS], async () => {
    const [{ build }, swc] = await Promise.all([import('esbuild'), import('unplugin-swc')]);
    await build({
      entryPoints: [join(ROOT, 'Backend', 'api', 'src', 'main.ts')],
      outdir: SERVER,
      bundle: true,
      // Each command is its own chunk, so only `serve` loads Nest.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(readJson(join(ROOT, 'package.json')).dependencies),
      // Bundled CommonJS libraries still require Node's own modules.
      banner: {
        js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
      },
      // Nest's injection needs decorator metadata, which esbuild does not emit.
      plugins: [
        swc.default.esbuild({
          include: /Backend.*\.ts$/,
          tsconfigFile: join(ROOT, 'Backend', 'api', 'tsconfig.json'),
        }),
      ],
      logLevel: 'error',
    });
  });
}

/**
 * @param {'web' | 'ios' | 'android'} platform
 * @param {string} output
 */
export const exportApp = (platform, output) =>
  runTool('expo', ['expo', 'export', '--platform', platform, '--output-dir', output], { cwd: APP });

export function buildWeb() {
  return buildIfStale(WEB, ['Frontend', ...COMMON_INPUTS], () => {
    console.error('Building the browser app.');
    cpSync(
      requireInstalled.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
      join(APP, 'public', 'canvaskit.wasm'),
    );
    exitUnless(exportApp('web', WEB), 'The browser app could not be built.');
  });
}

/**
 * Runs the built command line in this process, from the folder where npm was called.
 * @param {string[]} args
 */
export async function runCommandLine(args) {
  process.chdir(process.env.INIT_CWD ?? '.');
  process.argv.splice(2, Infinity, ...args);
  await import(pathToFileURL(join(SERVER, 'main.js')).href);
}
