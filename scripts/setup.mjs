// Installs what is missing and builds. Plain JavaScript, as it runs before anything is installed.
import { spawnSync } from 'node:child_process';

const npm = (command, stdio) =>
  spawnSync(`npm ${command}`, { shell: true, stdio }).status ?? 1;

const installed = npm('ls --include=dev --depth=0', 'ignore') === 0;
if (!installed)
  console.log('Installing. The first time, this can take a few minutes.');
// `npm ci` ends by building.
process.exitCode = npm(
  installed ? 'run --silent build' : 'ci --include=dev',
  'inherit',
);
