// Exports the Android and iOS bundles, and fails if either contains development or test code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|bench|src\/__tests__)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function checkBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.map'));
  const mapPaths = mapNames.map((fileName) => path.join(directory, fileName));
  const sources: string[] = mapPaths.flatMap(
    (mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources,
  );
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The source maps in ${directory} do not list /App.tsx`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const sizeBytes = mapPaths
    .map((mapPath) => statSync(mapPath.replace(/\.map$/, '')).size)
    .reduce((total, size) => total + size);
  console.log(`${platform}: ${sources.length} modules, ${(sizeBytes / 1e6).toFixed(1)} MB`);
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformArgs, '--source-maps', ...bytecodeArgs], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
PLATFORMS.forEach(checkBundle);
