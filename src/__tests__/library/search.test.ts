import fc from 'fast-check';

import { createTestItem } from '../../../test/agendaFactories';
import { createDevice, editNote, syncInOrder } from '../../../test/backupDevices';
import { InMemoryBackupServer } from '../../../test/backupServer/InMemoryBackupServer';
import { createPhotoContent } from '../../../test/cameraFactories';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import {
  createTestBlock,
  createTestClass,
  createTestFolder,
  createTestNote,
} from '../../../test/factories';
import { deleteTestRecord } from '../../../test/libraryFactories';
import { getRecord, updateRecord } from '../../db/repositories/records';
import { erasePurgedSearchText, searchNotebook } from '../../db/repositories/search';
import { setBlockCaption } from '../../services/blocks';
import { purgeRecords } from '../../services/deletion';
import { editFolder } from '../../services/folders';
import { restoreRecord } from '../../services/restoration';
import { STUDENT_ACTOR as actor, type BlockTarget, type ClassEntry } from '../../types/records';

let context: TestContext;
let classEntry: ClassEntry;
let target: BlockTarget;

beforeEach(async () => {
  context = await createTestContext();
  classEntry = await createTestClass(context, { number: 9 });
  target = { classId: classEntry.id, section: 'summaries' };
});

function runSearch(query: string, folderId: string | null = null, offset = 0) {
  return context.database.read((session) => searchNotebook(session, { query, folderId }, offset));
}

/** Returns the snippets with each match in square brackets. */
async function findSnippets(query: string, folderId: string | null = null) {
  const { results } = await runSearch(query, folderId);
  return results.map(({ snippet }) =>
    snippet.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
  );
}

function executeSql(sql: string) {
  return context.adapters.sqlite.openTestConnection().execute(sql, []);
}

describe('matching', () => {
  it.each([
    ['a composed accent', 'Una fracci\u00f3n', 'fraccion', 'Una [fracci\u00f3n]'],
    ['a decomposed accent', 'Una fraccio\u0301n', 'fraccion', 'Una [fraccio\u0301n]'],
    ['a composed query', 'Una fraccion', 'FRACCI\u00d3N', 'Una [fraccion]'],
    ['a decomposed query', 'Una fracci\u00f3n', 'fraccio\u0301n', 'Una [fracci\u00f3n]'],
    ['prefixes in any order', 'common denominator', 'den com', '[common] [denominator]'],
    ['a sum', 'So 2+2=4', '2+2=', 'So [2+2]=4'],
    ['a lone double quote', 'A 12" ruler', '"', 'A 12["] ruler'],
    ['a lone single quote', "Ohm's law", "'", "Ohm[']s law"],
    ['an unbalanced quote', 'The cell', '"cell', 'The [cell]'],
    ['an operator word', 'To be or not', 'NOT OR', 'To be [or] [not]'],
    ['a column filter', 'text: cell', 'text:cell', '[text: cell]'],
    ['a symbol', 'x = √9', '√', 'x = [√]9'],
    ['an emoji', 'Well done 🎉', '🎉', 'Well done [🎉]'],
    ['words on two lines', 'Cells\nNucleus', 'nucleus', 'Cells · [Nucleus]'],
    ['two sentences', 'Cells.\n\nNucleus', 'nucleus', 'Cells. [Nucleus]'],
  ])('finds and highlights %s', async (_name, text, query, expectedSnippet) => {
    await createTestNote(context, target, text);

    expect(await findSnippets(query)).toEqual([expectedSnippet]);
  });

  it.each(['%', '*', '_', 'cell mitosis', 'ell', '   '])('finds nothing for %j', async (query) => {
    await createTestNote(context, target, 'The cell');

    expect(await findSnippets(query)).toEqual([]);
  });

  it('accepts any query', async () => {
    await createTestNote(context, target, 'a "b" (c) * d');
    const syntax = fc.constantFrom(...'"\'*^:()-+{} a\\\u0000\u0301', 'NEAR', 'AND', '\ud83d');

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: syntax }), async (query) => {
        expect((await runSearch(query)).totalCount).toBeLessThanOrEqual(1);
      }),
    );
  });

  it.each(['mitosis', '√'])('shows only the text around %s in a long note', async (query) => {
    const filler = 'word '.repeat(500);
    await createTestNote(context, target, `${filler}${query} ${filler}`);

    expect(await findSnippets(query)).toEqual([
      expect.stringMatching(new RegExp(`^….{20,50}\\[${query}\\].{20,50}…$`)),
    ]);
  });

  it('does not match the markup of a note', async () => {
    await createTestNote(context, target, 'The cell');

    expect(await findSnippets('html')).toEqual([]);
    expect(await findSnippets('<')).toEqual([]);
  });
});

describe('results', () => {
  it('locates a block', async () => {
    const { id } = await createTestNote(context, target, 'Mitosis');

    expect((await runSearch('mitosis')).results).toEqual([
      {
        type: 'block',
        id,
        kind: 'text',
        classId: classEntry.id,
        classNumber: 9,
        section: 'summaries',
        folder: { id: classEntry.folderId, name: 'Maths', color: 'blue' },
        snippet: [{ text: 'Mitosis', isMatch: true }],
      },
    ]);
  });

  it('covers folders, class titles, agenda items, captions and text on drawings', async () => {
    const folder = await createTestFolder(context, { name: 'Cells' });
    await createTestClass(context, { folderId: folder.id, title: 'Cell title' });
    await createTestItem(context, { folderId: folder.id, title: 'Cell homework' });
    const photo = await createPhotoContent(context, 'Cell photo');
    await createTestBlock(context, target, photo);
    await createTestBlock(context, target, {
      kind: 'drawing',
      strokesJson: '{}',
      plain: 'Cell wall',
      background: 'blank',
      backgroundFileId: null,
      renderFileId: photo.fileId,
      width: 400,
      height: 300,
      caption: 'Plant',
    });

    expect((await findSnippets('cell')).sort()).toEqual([
      'Plant · [Cell] wall',
      '[Cell] homework',
      '[Cell] photo',
      '[Cell] title',
      '[Cells]',
    ]);
  });

  it('ranks a note about the word above a newer one that only mentions it', async () => {
    await createTestNote(context, target, 'Cell by cell');
    await createTestNote(context, target, 'Many other things come before the cell');

    expect((await findSnippets('cell'))[0]).toBe('[Cell] by [cell]');
  });

  it('pages without gaps or repeats', async () => {
    for (let index = 0; index < 25; index++) await createTestNote(context, target, 'Cell');

    const pages = [await runSearch('cell'), await runSearch('cell', null, 20)];

    expect(pages).toMatchObject([
      { totalCount: 25, nextOffset: 20 },
      { totalCount: 25, nextOffset: null },
    ]);
    expect(new Set(pages.flatMap(({ results }) => results.map(({ id }) => id))).size).toBe(25);
  });

  it('filters by folder', async () => {
    await createTestNote(context, target, 'Cell in Maths');
    await createTestItem(context, { folderId: classEntry.folderId, title: 'Cell homework' });
    await createTestFolder(context, { name: 'Cells' });

    expect((await findSnippets('cell', classEntry.folderId)).sort()).toEqual([
      '[Cell] homework',
      '[Cell] in Maths',
    ]);
  });

  it.each(['block', 'classEntry', 'folder'] as const)(
    'hides a note while its %s is deleted',
    async (type) => {
      const note = await createTestNote(context, target, 'Mitosis');
      const id = { block: note.id, classEntry: classEntry.id, folder: classEntry.folderId }[type];

      await deleteTestRecord(context, type, id);
      expect(await runSearch('mitosis')).toMatchObject({ totalCount: 0, results: [] });

      await restoreRecord(context, { type, id, actor });
      expect(await findSnippets('mitosis')).toEqual(['[Mitosis]']);
    },
  );

  it('hides the classes and agenda items of a deleted folder', async () => {
    await createTestClass(context, { folderId: classEntry.folderId, title: 'Maths games' });
    await createTestItem(context, { folderId: classEntry.folderId, title: 'Maths test' });

    await deleteTestRecord(context, 'folder', classEntry.folderId);

    expect(await findSnippets('maths')).toEqual([]);
  });
});

describe('the index', () => {
  it('replaces the words of an edited note', async () => {
    const { id } = await createTestNote(context, target, 'Mitosis');

    await editNote(context, id, 'Meiosis');

    expect(await findSnippets('m')).toEqual(['[Meiosis]', '[Maths]']);
  });

  it('follows a new caption and a new folder name', async () => {
    const photo = await createTestBlock(context, target, await createPhotoContent(context));

    await setBlockCaption(context, { blockId: photo.id, caption: 'Algae', actor });
    const input = { name: 'Algebra', color: 'blue' } as const;
    await editFolder(context, { folderId: classEntry.folderId, input });

    expect(await findSnippets('alg')).toEqual(['[Algae]', '[Algebra]']);
  });

  it('follows a block into another folder', async () => {
    const note = await createTestNote(context, target, 'Mitosis');
    const { id: classId, folderId } = await createTestClass(context);

    await context.database.write((session) => updateRecord(session, 'block', note, { classId }));

    expect(await findSnippets('mitosis', folderId)).toEqual(['[Mitosis]']);
  });

  it('is not written when only the formatting changes', async () => {
    const { id } = await createTestNote(context, target, 'Mitosis');
    const readIndex = () => executeSql('select id, hex(block) from search_index_data');
    const expectedIndex = await readIndex();

    await editNote(context, id, '<b>Mitosis</b>');

    expect(await readIndex()).toEqual(expectedIndex);
  });

  it('rolls back with the write', async () => {
    const write = context.database.write(async (session) => {
      await updateRecord(
        session,
        'classEntry',
        await getRecord(session, 'classEntry', classEntry.id),
        { title: 'Mitosis' },
      );
      throw new Error('disk is full');
    });

    await expect(write).rejects.toThrow('disk is full');
    expect(await findSnippets('mitosis')).toEqual([]);
  });

  it('keeps no word of any version of a purged note', async () => {
    const { id } = await createTestNote(context, target, 'xylophone');
    await editNote(context, id, 'zeppelin');
    const countStoredWords = () =>
      executeSql(`select
        (select count(*) from search_index_data
          where instr(block, cast('ylophone' as blob)) or instr(block, cast('eppelin' as blob))) +
        (select count(*) from search_index where instr(text, 'zeppelin'))`);
    expect(await countStoredWords()).not.toEqual([[0]]);

    await purgeRecords(context, { references: [{ type: 'block', id }], actor });
    await context.database.write(erasePurgedSearchText);

    expect(await countStoredWords()).toEqual([[0]]);
  });

  it('follows what a restore from a backup adds and changes', async () => {
    const server = new InMemoryBackupServer();
    const oldPhone = await createDevice(server);
    context = await createDevice(server);
    const { id: classId } = await createTestClass(oldPhone);
    const note = await createTestNote(oldPhone, { classId, section: 'general' }, 'Mitosis');

    await syncInOrder(oldPhone, context);
    expect(await findSnippets('mitosis')).toEqual(['[Mitosis]']);

    await editNote(oldPhone, note.id, 'Mitosis again');
    await syncInOrder(oldPhone, context);
    expect(await findSnippets('mitosis')).toEqual(['[Mitosis] again']);
  });
});
