// Fails if the SQLite schema has no migration, or if the bundled statements are out of date.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

// drizzle-kit accepts only a relative output directory, so the copy lives inside the repository.
mkdirSync('test-results', { recursive: true });
const copyRoot = mkdtempSync('test-results/migrations-');
const copyDirectory = path.join(copyRoot, MIGRATIONS_DIRECTORY);

try {
  cpSync(MIGRATIONS_DIRECTORY, copyDirectory, { recursive: true });
  const generateArgs = ['--dialect=sqlite', '--schema=src/db/schema', `--out=${copyDirectory}`];
  const output = execFileSync('drizzle-kit', ['generate', ...generateArgs], { encoding: 'utf8' });
  // drizzle-kit exits with 0 when it fails, so its report is the only evidence.
  if (!output.includes('No schema changes')) {
    throw new Error(`src/db/schema has no migration. Run npm run generate:migration.\n${output}`);
  }
  execFileSync('node', [path.resolve('scripts/bundleMigrations.mjs')], { cwd: copyRoot });
  execFileSync('diff', ['-r', MIGRATIONS_DIRECTORY, copyDirectory], { stdio: 'inherit' });
} finally {
  rmSync(copyRoot, { recursive: true });
}
