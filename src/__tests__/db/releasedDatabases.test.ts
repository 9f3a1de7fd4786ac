import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { FakeSqlite } from '../../../test/fakes/FakeSqlite';
import migrations from '../../db/migrations/statements.json';
import { getAgendaPage } from '../../db/repositories/agendaItems';
import { listSectionBlocks } from '../../db/repositories/blocks';
import { findLatestLiveClass } from '../../db/repositories/classEntries';
import { findMediaFile } from '../../db/repositories/mediaFiles';
import { searchNotebook } from '../../db/repositories/search';
import { recoverDrafts } from '../../services/drafts';
import type { ServiceContext } from '../../services/ServiceContext';
import { openNotebook } from '../../services/startup';
import { loadTrash } from '../../services/trash';
import type { DrawingContent } from '../../types/blockContent';
import type { Section } from '../../types/records';
import { getFileIds } from '../../utils/blockContent';
import { parseDocument } from '../../utils/drawing/document';

// Each fixture holds the same notebook, as one released version stored it. Never edit one.
const FIXTURES_DIRECTORY = path.join(__dirname, '../../../test/fixtures');
const fixtureNames = readdirSync(FIXTURES_DIRECTORY).filter((name) => name.endsWith('.db'));

it('has a fixture of the current database version', () => {
  expect(fixtureNames).toContain(`notebook-v${migrations.length}.db`);
});

describe.each(fixtureNames)('%s', (fixtureName) => {
  let temporaryDirectory: string;
  let context: ServiceContext;

  beforeEach(async () => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pauta-'));
    const databasePath = path.join(temporaryDirectory, fixtureName);
    copyFileSync(path.join(FIXTURES_DIRECTORY, fixtureName), databasePath);
    context = await openNotebook(createFakeAdapters(new FakeSqlite(databasePath)));
  });

  afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

  function listBlocks(section: Section) {
    return context.database.read(async (session) => {
      const { classEntry } = (await findLatestLiveClass(session))!;
      return listSectionBlocks(session, { classId: classEntry.id, section });
    });
  }

  it('keeps its folder and class', async () => {
    expect(await context.database.read((session) => findLatestLiveClass(session))).toMatchObject({
      folder: { name: 'Matemáticas', color: 'teal' },
      classEntry: { number: 7, date: '2027-01-11', title: 'Fracciones' },
    });
  });

  it('keeps a block of each kind, in order', async () => {
    expect((await listBlocks('general')).map(({ content }) => content)).toMatchObject([
      { kind: 'text', plain: 'La fracción\n3 < 5' },
      { kind: 'photo', caption: 'Pizarra' },
      { kind: 'video', durationSec: 75 },
      { kind: 'audio', bookmarksMs: [8000] },
      { kind: 'drawing', background: 'blank' },
      {
        kind: 'grid',
        cells: [
          ['4', '7'],
          ['+', '2'],
        ],
        marks: [{ carry: '1' }],
      },
    ]);
  });

  it('keeps the strokes of its drawing', async () => {
    const { strokesJson } = (await listBlocks('general'))[4]!.content as DrawingContent;

    expect(parseDocument(strokesJson)).toHaveProperty('document.strokes.length', 2);
  });

  it('keeps the paths of its files', async () => {
    const [fileId] = getFileIds((await listBlocks('general'))[1]!.content);

    const file = await context.database.read((session) => findMediaFile(session, fileId!));

    expect(file).toMatchObject({ localPath: `media/${fileId}.jpg`, state: 'stored' });
  });

  it('keeps its feedback', async () => {
    expect(await listBlocks('teacher')).toMatchObject([{ authorRole: 'teacher' }]);
  });

  it('keeps its draft', async () => {
    await recoverDrafts(context);

    expect(await listBlocks('summaries')).toMatchObject([{ content: { plain: 'Dictado' } }]);
  });

  it('keeps its agenda item', async () => {
    const page = await context.database.read((session) =>
      getAgendaPage(session, { now: 0, limit: 5 }),
    );

    expect(page.entries).toMatchObject([
      {
        title: 'Ejercicios',
        classNumber: 7,
        dueAt: Date.UTC(2027, 0, 12, 17),
        reminderOffsetMin: 60,
      },
    ]);
  });

  it('keeps its deleted note', async () => {
    expect((await loadTrash(context)).entries).toMatchObject([{ excerpt: 'Borrador' }]);
  });

  it('is searchable', async () => {
    const request = { query: 'pizarra', folderId: null };

    const page = await context.database.read((session) => searchNotebook(session, request));

    expect(page.results).toMatchObject([{ kind: 'photo' }]);
  });
});
