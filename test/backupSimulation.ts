import { openNotebookDatabase } from '../src/db/database';
import { NetworkError } from '../src/lib/backupApi/errors';
import { moveBlock } from '../src/services/blockOrder';
import { saveBlock } from '../src/services/blocks';
import { editClass } from '../src/services/classEntries';
import { restoreRecord } from '../src/services/restoration';
import { STUDENT_ACTOR, type Block, type RecordReference } from '../src/types/records';
import { hasErrorCode } from '../src/utils/errors';
import { createId } from '../src/utils/ids';
import { createTextContent } from '../src/utils/richText/createTextContent';
import { createTestItem } from './agendaFactories';
import {
  createDevice,
  deleteOne,
  purgeOne,
  readNotebook,
  storeVideo,
  syncDevice,
  syncInOrder,
  type Device,
} from './backupDevices';
import { InMemoryBackupServer } from './backupServer/InMemoryBackupServer';
import { createTestClass, createTestFolder } from './factories';

export const EDIT_ACTIONS = [
  'addFolder',
  'addClass',
  'renumberClass',
  'addItem',
  'addNote',
  'addVideo',
  'editBlock',
  'openEditor',
  'saveEditor',
  'moveBlock',
  'delete',
  'restore',
  'purge',
  'skewClock',
] as const;
export const SYNC_ACTIONS = ['sync', 'dropResponse', 'dropRequest', 'kill', 'interleave'] as const;

export type Step = {
  deviceIndex: number;
  action: (typeof EDIT_ACTIONS | typeof SYNC_ACTIONS)[number];
  /** Selects the record, number or moment that the action uses. */
  choice: number;
};

type SimulatedDevice = Device & { clockOffsetMs: number; editedBlock?: Block };

const actor = STUDENT_ACTOR;

/** Each version of a block's content has a unique label. */
export function getLabel({ content }: Block) {
  return content.kind === 'text' ? content.plain : (content.caption ?? '');
}

/** Three devices on one account. `Date.now` must return `now`. */
export class BackupSimulation {
  now = 1_800_000_000_000;
  readonly devices: SimulatedDevice[] = [];
  /** The versions that no device has replaced or purged while it could see them. */
  readonly requiredLabels = new Set<string>();
  private readonly server = new InMemoryBackupServer();
  private labelCount = 0;
  private stepCount = 0;

  async start() {
    this.server.limits.pageSize = 4;
    for (let index = 0; index < 3; index++) {
      this.devices.push({ ...(await createDevice(this.server)), clockOffsetMs: 0 });
    }
    for (const action of ['addFolder', 'addClass', 'addNote', 'addNote'] as const) {
      await this.runStep({ deviceIndex: 0, action, choice: 0 });
    }
    await this.syncAll();
  }

  async syncAll() {
    for (const deviceIndex of this.devices.keys()) {
      await this.runStep({ deviceIndex, action: 'sync', choice: 0 });
    }
  }

  async runStep({ deviceIndex, action, choice }: Step) {
    const device = this.devices[deviceIndex]!;
    this.now = 1_800_000_000_000 + ++this.stepCount * 1000 + device.clockOffsetMs;
    try {
      await this.runSyncAction(device, action, choice);
      await this.runEditAction(device, action, choice);
    } catch (error) {
      const isExpected =
        error instanceof NetworkError || hasErrorCode(error, 'duplicate_class_number');
      if (!isExpected) throw error;
    } finally {
      this.server.faults = [];
    }
  }

  private async runSyncAction(device: SimulatedDevice, action: Step['action'], choice: number) {
    if (action === 'dropResponse' || action === 'dropRequest') {
      const drop = action === 'dropResponse' ? 'response' : 'request';
      const route = choice % 4 === 0 ? /backup/ : /^(POST|PUT) .backup/;
      this.server.faults = [{ route, drop, skipCount: choice % 5 > 2 ? 1 : 0 }];
      await syncDevice(device);
    } else if (action === 'interleave') {
      const others = this.devices.filter((other) => other !== device).slice(choice % 2);
      await syncDevice(device, { onApplied: () => syncInOrder(...others.splice(0, 1)) });
    } else if (action === 'kill') {
      await syncUntilKilled(device, choice % 120);
    } else if (action === 'sync') {
      await syncDevice(device);
    }
  }

  private async runEditAction(device: SimulatedDevice, action: Step['action'], choice: number) {
    const { folders, classEntries, blocks, agendaItems } = await readNotebook(device);
    const pick = <Item>(items: Item[]) => items[choice % items.length];
    const [folder, classEntry, block] = [pick(folders), pick(classEntries), pick(blocks)];
    const target = classEntry && ({ classId: classEntry.id, section: 'general' } as const);
    const number = (choice % 3) + 1;
    const reference = pick<RecordReference>([
      ...folders.map(({ id }) => ({ id, type: 'folder' as const })),
      ...classEntries.map(({ id }) => ({ id, type: 'classEntry' as const })),
      ...blocks.map(({ id }) => ({ id, type: 'block' as const })),
      ...agendaItems.map(({ id }) => ({ id, type: 'agendaItem' as const })),
    ]);

    switch (action) {
      case 'addFolder':
        return createTestFolder(device);
      case 'addClass':
        return createTestClass(device, { folderId: folder?.id, number });
      case 'renumberClass': {
        const input = { number: String(number), date: '2027-01-11', title: '' };
        return classEntry && editClass(device, { classId: classEntry.id, input });
      }
      case 'addItem':
        return (
          classEntry &&
          createTestItem(device, { folderId: classEntry.folderId, classId: classEntry.id })
        );
      case 'addNote':
      case 'addVideo':
        return target && this.saveVersion(device, target, action === 'addVideo');
      case 'editBlock':
        return block && this.saveVersion(device, block, block.content.kind === 'video', block);
      case 'openEditor':
        return (device.editedBlock = block);
      case 'saveEditor': {
        const { editedBlock } = device;
        if (editedBlock) {
          device.editedBlock = await this.saveVersion(device, editedBlock, false, editedBlock);
        }
        return;
      }
      case 'moveBlock':
        return block && target && moveBlock(device, { blockId: block.id, target, actor });
      case 'delete':
        return reference && deleteOne(device, reference.type, reference.id);
      case 'restore':
        return reference && restoreRecord(device, { ...reference, actor });
      case 'purge':
        return reference && this.purge(device, reference, blocks);
      case 'skewClock':
        return (device.clockOffsetMs = ((choice % 5) - 2) * 3_600_000);
    }
  }

  private async saveVersion(
    device: Device,
    { classId, section }: Pick<Block, 'classId' | 'section'>,
    isVideo: boolean,
    baseBlock?: Block,
  ) {
    const label = `version ${++this.labelCount}`;
    const block = await saveBlock(device, {
      blockId: baseBlock?.id ?? createId(),
      target: { classId, section },
      content: isVideo
        ? { ...(await storeVideo(device, Buffer.from(label))), caption: label }
        : createTextContent(label),
      baseContentVersion: baseBlock?.contentVersion ?? null,
      actor,
    });
    this.requiredLabels.add(label);
    if (baseBlock) this.requiredLabels.delete(getLabel(baseBlock));
    return block;
  }

  private async purge(device: Device, { type, id }: RecordReference, previousBlocks: Block[]) {
    await purgeOne(device, type, id);
    const remainingIds = (await readNotebook(device)).blocks.map((block) => block.id);
    previousBlocks
      .filter((block) => !remainingIds.includes(block.id))
      .forEach((block) => this.requiredLabels.delete(getLabel(block)));
  }
}

/** Kills the app after `statementCount` SQL statements of a sync, then starts it again. */
async function syncUntilKilled(device: Device, statementCount: number) {
  const { sqlite } = device.adapters;
  const connection = sqlite.openAppConnection();
  let remainingCount = Infinity;
  let reportKill = () => {};
  const kill = new Promise<void>((resolve) => (reportKill = resolve));
  const database = await openNotebookDatabase({
    execute(sql, parameters) {
      if (remainingCount-- === 0) {
        sqlite.killApp();
        reportKill();
      }
      return connection.execute(sql, parameters);
    },
  });
  remainingCount = statementCount;
  await Promise.race([syncDevice({ ...device, database }), kill]);
}
