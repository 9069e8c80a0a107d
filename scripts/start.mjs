import './build.mjs';
import { runCommandLine } from './lib/build.mjs';

await runCommandLine(['serve', ...process.argv.slice(2)]);
