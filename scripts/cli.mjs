import { buildServer, buildWeb, runCommandLine } from './lib/build.mjs';
import { installPackages } from './lib/install.mjs';

const args = process.argv.slice(2);
installPackages();
await buildServer();
if (args[0] === 'serve') await buildWeb();
await runCommandLine(args);
