// Starts the API, the Celery worker, Metro for the phone and the browser preview.
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const POETRY_RUN = 'poetry -C server run';
const PING_REDIS = `import os, redis; redis.from_url(os.environ['REDIS_URL'], socket_connect_timeout=3).ping()`;

const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';

function runInServer(command: string, stdio: 'inherit' | 'ignore'): boolean {
  return spawnSync(`${POETRY_RUN} ${command}`, { shell: true, stdio }).status === 0;
}

/** Creates and migrates the database, and returns the reasons why the server cannot start. */
function prepareServer(): string[] {
  if (!runInServer('python -c "import django"', 'ignore')) {
    return ['Its packages are not installed. Run `poetry -C server install`.'];
  }
  const problems: string[] = [];
  if (!runInServer('python manage.py create_database', 'inherit')) {
    problems.push('PostgreSQL is unreachable at DATABASE_URL, or refused to create the database.');
  } else if (!runInServer('python manage.py migrate --verbosity 0', 'inherit')) {
    problems.push('The database migration failed.');
  }
  if (!runInServer(`python -c "${PING_REDIS}"`, 'ignore')) {
    problems.push('Redis is unreachable at REDIS_URL.');
  }
  return problems;
}

function createExpoEnvironment(apiHost: string): Record<string, string | undefined> {
  return {
    EXPO_PUBLIC_API_URL: `http://${apiHost}:${API_PORT}`,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...process.env,
  };
}

const appCommands = [
  {
    name: 'phone',
    command: `expo start --dev-client --port ${METRO_PORT}`,
    env: createExpoEnvironment(lanAddress),
  },
  {
    name: 'preview',
    command: `expo start dev --port ${PREVIEW_PORT}`,
    env: createExpoEnvironment('localhost'),
  },
];

const serverCommands = [
  {
    name: 'api',
    command: `${POETRY_RUN} uvicorn config.asgi:application --host 0.0.0.0 --port ${API_PORT} --lifespan off --reload`,
  },
  {
    name: 'worker',
    command: `${POETRY_RUN} celery -A config worker --beat --pool solo --loglevel warning`,
  },
];

const serverProblems = prepareServer();

console.log(`
Browser preview     http://localhost:${PREVIEW_PORT}
Development build   http://${lanAddress}:${METRO_PORT}`);
console.log(
  serverProblems.length === 0
    ? `API                 http://${lanAddress}:${API_PORT}\n`
    : `\nThe server is not started, so backup is unavailable. ${serverProblems.join(' ')}\n`,
);

const commands = serverProblems.length === 0 ? [...serverCommands, ...appCommands] : appCommands;
concurrently(commands, { prefixColors: ['auto'] }).result.catch(() => (process.exitCode = 1));
