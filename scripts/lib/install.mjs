import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { exitUnless, readJson, ROOT, runNpm } from './run.mjs';

/** @typedef {Record<string, { version?: string, optional?: boolean }>} Packages */

/**
 * Optional packages may be absent: most are binaries for other systems.
 * @param {Packages} locked
 * @param {Packages} installed
 */
export function matchesLockfile(locked, installed) {
  return (
    Object.keys(installed).every((path) => path in locked) &&
    Object.entries(locked).every(([path, { version, optional }]) =>
      path in installed ? installed[path].version === version : optional || path === '',
    )
  );
}

export function installPackages() {
  // npm writes this last, so an interrupted install has none.
  const record = join(ROOT, 'node_modules', '.package-lock.json');
  const locked = readJson(join(ROOT, 'package-lock.json')).packages;
  if (existsSync(record) && matchesLockfile(locked, readJson(record).packages)) return;
  console.error('Installing packages. The first time takes a few minutes.');
  exitUnless(
    runNpm(['ci', '--ignore-scripts', '--include=dev', '--no-audit', '--no-fund']),
    'The packages could not be installed.',
  );
}

/** Tests and benchmarks run the app's SQL on better-sqlite3; the app itself does not use it. */
export function compileSqlite() {
  const folder = join(ROOT, 'node_modules', 'better-sqlite3');
  if (existsSync(join(folder, 'build', 'Release', 'better_sqlite3.node'))) return;
  console.error('Compiling better-sqlite3.');
  // Node's own headers, where it ships them, save a download.
  const prefix = join(process.execPath, '..', '..');
  const hasHeaders = existsSync(join(prefix, 'include', 'node', 'node.h'));
  exitUnless(
    runNpm(['run', 'build-release'], {
      cwd: folder,
      env: { JOBS: 'max', ...(hasHeaders && { npm_config_nodedir: prefix }) },
    }),
    'better-sqlite3 could not be compiled. It needs Python, make and a C++ compiler.',
  );
}
