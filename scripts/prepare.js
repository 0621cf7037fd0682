// Builds dist/ when npm packs this package or installs it from a git URL.
// It is JavaScript because it runs before anything is installed.
import { execSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';

function pnpm(command) {
  // Standard output stays clean for `npm pack`, whose callers read the file name from it.
  execSync(`npx -y pnpm@10.34.11 ${command}`, {
    stdio: ['ignore', process.stderr, process.stderr],
    // npm passes its own flags on, and a global or dry run would then apply to these steps too.
    env: Object.fromEntries(
      Object.entries(process.env).filter(
        ([name]) => !/^npm_config_(global|prefix|dry_run|force|json)$/i.test(name),
      ),
    ),
  });
}

const removeModules = () => rmSync('node_modules', { recursive: true, force: true });

if (!process.env.npm_execpath?.includes('pnpm')) {
  const installed = existsSync('node_modules/.pnpm');
  if (!installed) {
    removeModules();
    // The build needs no native module, and compiling one takes minutes.
    pnpm('install --frozen-lockfile --ignore-scripts');
  }
  pnpm('run bundle');
  // Left in place, that install would pass for a whole one at the next `npm start`.
  if (!installed) removeModules();
}
