import { DomUtils, parseDocument } from 'htmlparser2';

import { createTestRecording } from '../../../test/audioFactories';
import { createPhotoContent, createVideoContent } from '../../../test/cameraFactories';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import {
  createTestBlock,
  createTestClass,
  createTestFolder,
  createTestNote,
} from '../../../test/factories';
import { createMarkedGrid, deleteTestRecord } from '../../../test/libraryFactories';
import { updateMediaFile } from '../../db/repositories/mediaFiles';
import { updateRecord } from '../../db/repositories/records';
import { shareBlockFile, sharePdf, summarizeExport, type PdfRequest } from '../../services/export';
import type { ExportScope } from '../../types/export';
import type { BlockTarget, ClassEntry } from '../../types/records';
import { getMediaPaths } from '../../utils/mediaPaths';
import { createTextContent } from '../../utils/richText/createTextContent';
import { serializeRichText } from '../../utils/richText/serializeRichText';

const TYPED_TEXT = '3 < 5 && x > 2 </div> \\ "a" \'b\' $& 🎉';

let context: TestContext;
let classEntry: ClassEntry;
let target: BlockTarget;
let scope: ExportScope;

beforeEach(async () => {
  context = await createTestContext();
  classEntry = await createTestClass(context, {
    number: 3,
    title: 'Fractions',
    date: '2024-01-11',
  });
  target = { classId: classEntry.id, section: 'homework' };
  scope = { type: 'class', classId: classEntry.id };
});

function shareTestPdf(overrides: Partial<PdfRequest> = {}) {
  const { signal } = new AbortController();
  const options = { language: 'en', isLargePrint: false } as const;
  return sharePdf(context, { ...options, scope, signal, onProgress: () => {}, ...overrides });
}

function getSharedFile() {
  return context.adapters.sharing.sharedFiles.at(-1)!;
}

/** Finds the elements of the last shared PDF that have this tag or class. */
function findElements(name: string) {
  return DomUtils.findAll(
    (element) => element.name === name || element.attribs.class?.split(' ')[0] === name,
    parseDocument(getSharedFile().content.toString()).children,
  );
}

function findTexts(name: string) {
  return findElements(name).map((element) => DomUtils.textContent(element));
}

function createBlankCells(rowCount: number, columnCount: number) {
  return Array.from({ length: rowCount }, () => Array<string>(columnCount).fill(''));
}

describe('the document', () => {
  it('has a heading with the folder, class and date', async () => {
    await createTestNote(context, target);

    await shareTestPdf({ language: 'es' });

    expect(findTexts('folder')).toEqual(['Maths']);
    expect(findTexts('h1')).toEqual(['Clase 3 · Fractions']);
    expect(findTexts('detail')).toEqual(['Jueves 11 de enero de 2024']);
  });

  it('keeps every text as typed', async () => {
    const folder = await createTestFolder(context, { name: TYPED_TEXT });
    const { id: classId } = await createTestClass(context, {
      folderId: folder.id,
      title: TYPED_TEXT,
    });
    const spans = [{ text: TYPED_TEXT, isBold: false, isItalic: false }];
    const content = createTextContent(serializeRichText([{ type: 'body', spans }]));
    const feedback = await createTestBlock(context, { classId, section: 'teacher' }, content);
    await context.database.write((session) =>
      updateRecord(session, 'block', feedback, { teacherLabel: TYPED_TEXT }),
    );
    const grid = { ...createMarkedGrid([['<b>&']], [{ carry: '<' }]), caption: TYPED_TEXT };
    await createTestBlock(context, { classId, section: 'general' }, grid);

    await shareTestPdf({ scope: { type: 'class', classId } });

    for (const name of ['folder', 'h1', 'note', 'caption', 'feedback-label']) {
      expect(findTexts(name)).toEqual([expect.stringContaining(TYPED_TEXT)]);
    }
    expect(findTexts('cell')).toEqual(['<<b>&']);
  });

  it('drops a script and a remote image from stored HTML', async () => {
    const html = '<script>alert(1)</script><img src="https://example.com/a.png"><b>Safe</b>';
    await createTestBlock(context, target, { kind: 'text', html, plain: 'Safe' });

    await shareTestPdf();

    expect([...findElements('script'), ...findElements('img')]).toEqual([]);
    expect(findTexts('b')).toEqual(['Safe']);
  });

  it('marks only feedback as the teacher’s', async () => {
    await createTestNote(context, target, 'My answer');
    await createTestNote(context, { ...target, section: 'teacher' }, 'Well done');

    await shareTestPdf();

    expect(findTexts('feedback')).toEqual([
      expect.stringMatching(/^Teacher feedback · .*Well done$/),
    ]);
  });

  it('lists audio and video with their duration', async () => {
    await createTestRecording(context, target);
    await createTestBlock(context, target, await createVideoContent(context));

    await shareTestPdf();

    expect(findTexts('placeholder')).toEqual(['Audio · 1:40', 'Video · 1:15']);
  });

  it('draws a grid with its marks and its blank cells', async () => {
    const cells = [
      ['', '7', ''],
      ['', '', ''],
    ];
    const mark = {
      row: 0,
      col: 1,
      carry: '1',
      isCrossedOut: true,
      hasBottomLine: true,
      hasLeftLine: true,
    };
    await createTestBlock(context, target, createMarkedGrid(cells, [mark]));

    await shareTestPdf();

    expect(findTexts('cell')).toEqual(['', '17', '', '', '', '']);
    for (const name of ['carry', 'strike', 'bottom-line', 'left-line']) {
      expect(findElements(name).map(({ parent }) => DomUtils.textContent(parent!))).toEqual(['17']);
    }
  });

  it('splits a wide grid by columns in large print', async () => {
    const grid = createMarkedGrid(createBlankCells(2, 30), [{ row: 1, col: 29, carry: '1' }]);
    await createTestBlock(context, target, grid);

    await shareTestPdf({ isLargePrint: true });

    expect(findTexts('detail').slice(1)).toEqual([
      'Columns 1 to 15 of 30',
      'Columns 16 to 30 of 30',
    ]);
    expect(findTexts('cell').indexOf('1')).toBe(59);
  });
});

describe('the scope', () => {
  it('orders a folder by class, section and position, without deleted records', async () => {
    const { folderId } = classEntry;
    await createTestNote(context, target, 'Third');
    await createTestNote(context, target, 'Fourth');
    await createTestNote(context, { ...target, section: 'summaries' }, 'Second');
    await deleteTestRecord(context, 'block', (await createTestNote(context, target)).id);
    const firstClass = await createTestClass(context, { folderId, number: 1 });
    await createTestNote(context, { ...target, classId: firstClass.id }, 'First');
    const deletedClass = await createTestClass(context, { folderId, number: 2 });
    await createTestNote(context, { ...target, classId: deletedClass.id });
    await deleteTestRecord(context, 'classEntry', deletedClass.id);

    await shareTestPdf({ scope: { type: 'folder', folderId } });

    expect(findTexts('note')).toEqual(['First', 'Second', 'Third', 'Fourth']);
    expect(findTexts('section-name')).toEqual(['Homework', 'Summaries', 'Homework']);
  });

  it.each([
    ['../../etc/passwd', 'etc passwd - Class 3.pdf'],
    ['a:b*c?"d"<e>|f\\#%', 'a b c d e f - Class 3.pdf'],
    ['Mu\u0301sica 2º', 'Música 2º - Class 3.pdf'],
    ['🎉'.repeat(60), 'Pauta - Class 3.pdf'],
    ['\u202efdp.exe', 'fdp exe - Class 3.pdf'],
    ['𠮷'.repeat(60), `${'𠮷'.repeat(45)} - Class 3.pdf`],
  ])('gives the folder %j a safe file name', async (name, expectedFileName) => {
    const folder = await createTestFolder(context, { name });
    const { id: classId } = await createTestClass(context, { folderId: folder.id, number: 3 });
    await createTestNote(context, { classId, section: 'general' });

    await shareTestPdf({ scope: { type: 'class', classId } });

    expect(getSharedFile().fileName).toBe(expectedFileName);
  });
});

describe('images', () => {
  async function createPhoto() {
    const content = await createPhotoContent(context);
    const block = await createTestBlock(context, target, content);
    return {
      blockId: block.id,
      fileId: content.fileId,
      ...getMediaPaths(content.fileId, 'image/jpeg'),
    };
  }

  function markRemote(fileId: string) {
    return context.database.write((session) =>
      updateMediaFile(session, fileId, { state: 'remote' }),
    );
  }

  it('embeds the thumbnail of a photo that is not downloaded yet', async () => {
    const { fileId, localPath } = await createPhoto();
    context.adapters.fileStorage.files.delete(localPath);
    await markRemote(fileId);

    await shareTestPdf();

    expect(findElements('img')[0]?.attribs.src).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  it('reports a missing photo beforehand and marks its position', async () => {
    await createPhoto();
    context.adapters.fileStorage.files.clear();

    const summary = await summarizeExport(context, { scope, language: 'en' });
    await shareTestPdf();

    expect(summary.missingImageCount).toBe(1);
    expect(findTexts('placeholder')).toEqual(['Photo · Picture not available']);
  });

  it('shares the rest when a photo is damaged', async () => {
    context.adapters.fileStorage.files.set((await createPhoto()).localPath, Uint8Array.of(1, 2));
    await createPhoto();

    expect(await shareTestPdf()).toEqual({ outcome: 'shared', missingImageCount: 1 });
    expect(findElements('img')).toHaveLength(1);
  });

  it('fails on a full disk instead of leaving a photo out', async () => {
    await createPhoto();
    jest.spyOn(context.adapters.imageProcessor, 'render').mockRejectedValue(new Error('ENOSPC'));

    await expect(shareTestPdf()).rejects.toThrow('ENOSPC');
  });

  it('does not share a file that is not downloaded yet', async () => {
    const photo = await createPhoto();
    await markRemote(photo.fileId);

    expect(await shareBlockFile(context, { ...photo, language: 'en' })).toBe('notDownloaded');
  });

  it('refuses to share a file that is missing', async () => {
    const photo = await createPhoto();
    context.adapters.fileStorage.files.clear();

    await expect(shareBlockFile(context, { ...photo, language: 'en' })).rejects.toMatchObject({
      code: 'missing_file',
    });
  });
});
