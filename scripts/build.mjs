import { buildServer, buildWeb } from './lib/build.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();
await buildServer();
await buildWeb();
