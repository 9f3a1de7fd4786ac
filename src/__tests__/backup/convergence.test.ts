import fc from 'fast-check';

import { readNotebook } from '../../../test/backupDevices';
import {
  BackupSimulation,
  EDIT_ACTIONS,
  getLabel,
  SYNC_ACTIONS,
  type Step,
} from '../../../test/backupSimulation';
import { loadBackupSummary } from '../../services/backup/summary';

const SEED = Number(process.env.BACKUP_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.BACKUP_RUN_COUNT ?? 60);
const SETTLE_ROUND_COUNT = 4;

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...EDIT_ACTIONS) },
    { weight: 1, arbitrary: fc.constant('editBlock' as const) },
    { weight: 3, arbitrary: fc.constantFrom(...SYNC_ACTIONS) },
  ),
  choice: fc.noBias(fc.nat(1000)),
});

const readRealClock = Date.now;
afterEach(() => {
  Date.now = readRealClock;
});

async function checkScenario(steps: Step[]) {
  const simulation = new BackupSimulation();
  Date.now = () => simulation.now;
  await simulation.start();

  for (const step of steps) await simulation.runStep(step);
  for (let roundIndex = 0; roundIndex < SETTLE_ROUND_COUNT; roundIndex++) {
    await simulation.syncAll();
  }

  const notebook = await readNotebook(simulation.devices[0]!);
  for (const device of simulation.devices) {
    expect(await readNotebook(device)).toEqual(notebook);
    expect(await device.database.read(loadBackupSummary)).toMatchObject({
      pendingCount: 0,
      unappliedCount: 0,
      remoteFileCount: 0,
    });
  }

  const classNumbers = notebook.classEntries
    .filter(({ deletedAt }) => deletedAt === null)
    .map(({ folderId, number }) => `${folderId} ${number}`);
  expect(new Set(classNumbers).size).toBe(classNumbers.length);

  const labels = notebook.blocks.map(getLabel);
  const lostLabels = [...simulation.requiredLabels].filter((label) => !labels.includes(label));
  expect(lostLabels).toEqual([]);
}

it(
  'converges on three devices, with unique class numbers and no unseen version lost',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 70, size: 'max' }), checkScenario),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 10_000,
);
