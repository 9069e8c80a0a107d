import './build.mjs';
import { installBrowser, runBrowserTests } from './lib/browser.mjs';

await installBrowser();
// Names come first and select `e2e/NAME*`; from the first option on, arguments are Playwright's.
const args = process.argv.slice(2);
const names = args.splice(
  0,
  [...args, '-'].findIndex((arg) => arg.startsWith('-')),
);
process.exitCode = runBrowserTests([...names.map((name) => `e2e/${name}`), ...args]) ? 0 : 1;
