import { execSync } from 'node:child_process';

/** The tests run the bundled command and its worker threads, so those are built from this source first. */
export function setup(): void {
  execSync('npm run --silent build', { stdio: 'inherit' });
}
