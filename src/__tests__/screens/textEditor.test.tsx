import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestClass, createTestNote } from '../../../test/factories';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { emitAppState, renderApp } from '../../../test/renderApp';
import { listSectionBlocks } from '../../db/repositories/blocks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens a new note, or an existing one whose paragraph holds `storedHtml`. */
async function openEditor(storedHtml?: string) {
  const app = await renderApp({
    async seed(context) {
      const target = { classId: (await createTestClass(context)).id, section: 'general' } as const;
      if (storedHtml) await createTestNote(context, target, storedHtml);
      return target;
    },
  });
  await openLatestClass();
  await pressTestId(storedHtml ? 'note-body' : 'class-add-text');
  await screen.findByTestId('note-editor');

  async function listStoredTexts() {
    const blocks = await app.context.database.read((session) =>
      listSectionBlocks(session, app.seeded),
    );
    return blocks.map(({ content }) => (content.kind === 'text' ? content.plain : content.kind));
  }
  return { ...app, listStoredTexts };
}

function setEditorHtml(html: string) {
  fireEvent.changeText(screen.getByTestId('note-editor'), html);
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function closeEditor(buttonId = 'note-done') {
  await pressTestId(buttonId);
  await waitFor(() => expect(screen.queryByTestId('note-editor')).not.toBeOnTheScreen());
}

describe('saving', () => {
  it('saves 1 s after the editor reports the last keystroke', async () => {
    const { listStoredTexts } = await openEditor();

    setEditorHtml('Fractions');
    await advanceTime(950);
    expect(await listStoredTexts()).toEqual([]);
    await advanceTime(100);

    expect(await listStoredTexts()).toEqual(['Fractions']);
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('saves exactly once when the student leaves within 50 ms of typing', async () => {
    const { adapters, listStoredTexts } = await openEditor();
    const connection = adapters.sqlite.openTestConnection();
    await connection.execute('CREATE TABLE block_writes (id)', []);
    for (const operation of ['INSERT', 'UPDATE']) {
      await connection.execute(
        `CREATE TRIGGER log_${operation} AFTER ${operation} ON blocks
         BEGIN INSERT INTO block_writes VALUES (new.id); END`,
        [],
      );
    }

    setEditorHtml('Last words');
    fireEvent.press(screen.getByTestId('note-done'));
    await advanceTime(3000);

    expect(await listStoredTexts()).toEqual(['Last words']);
    expect(await connection.execute('SELECT id FROM block_writes', [])).toHaveLength(1);
  });

  it('saves when the app goes to the background', async () => {
    const { listStoredTexts } = await openEditor();
    setEditorHtml('Fractions');
    await advanceTime(50);

    await emitAppState('background');

    expect(await listStoredTexts()).toEqual(['Fractions']);
  });

  it('loses at most 2 s of 30 s of continuous dictation after a kill', async () => {
    const wordIntervalMs = 40;
    const words = Array.from({ length: 30_000 / wordIntervalMs }, (_, index) => String(index));
    const { relaunch, listStoredTexts } = await openEditor();

    for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
      setEditorHtml(words.slice(0, wordCount).join(' '));
      await advanceTime(wordIntervalMs);
    }
    await relaunch();
    await openLatestClass();
    await screen.findByTestId('note-body');

    const expectedPrefix = words.slice(0, -2000 / wordIntervalMs).join(' ');
    expect(await listStoredTexts()).toEqual([expect.stringContaining(expectedPrefix)]);
  });

  it('shows an edit in the class after going back', async () => {
    await openEditor('Old');

    setEditorHtml('<ol><li>New</li></ol>');
    await closeEditor('header-back');

    await waitFor(() => expect(screen.getByTestId('note-body')).toHaveTextContent('1.New'));
  });
});

describe('a failed save', () => {
  it('shows the cause and succeeds on retry', async () => {
    const { adapters, listStoredTexts } = await openEditor();
    adapters.sqlite.failAllWrites();
    setEditorHtml('Fractions');
    await advanceTime(1100);
    expect(screen.getByText("Your latest changes aren't saved")).toBeOnTheScreen();

    adapters.sqlite.allowWrites();
    await pressTestId('autosave-retry');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(await listStoredTexts()).toEqual(['Fractions']);
  });

  it('keeps the editor open with its text', async () => {
    const { adapters, listStoredTexts } = await openEditor();
    adapters.sqlite.failAllWrites();
    setEditorHtml('Fractions');

    await pressTestId('note-done');
    await pressTestId('dialog-cancel');
    await advanceTime(100);
    adapters.sqlite.allowWrites();
    await closeEditor();

    expect(await listStoredTexts()).toEqual(['Fractions']);
  });

  it('lets the student leave without saving', async () => {
    const { adapters, listStoredTexts } = await openEditor('Old');
    adapters.sqlite.failAllWrites();
    setEditorHtml('New');
    await pressTestId('note-done');
    await screen.findByText('Leave without saving');
    await advanceTime(100);
    adapters.sqlite.allowWrites();

    await closeEditor('dialog-confirm');

    expect(await listStoredTexts()).toEqual(['Old']);
  });
});

describe('an empty note', () => {
  it('creates no block when it is new', async () => {
    const { listStoredTexts } = await openEditor();

    setEditorHtml('<div> <br></div>');
    await advanceTime(2000);
    await closeEditor();

    expect(await listStoredTexts()).toEqual([]);
    expect(screen.queryByTestId('snackbar')).not.toBeOnTheScreen();
  });

  it('leaves no block when it was autosaved first', async () => {
    const { listStoredTexts } = await openEditor();
    setEditorHtml('Temporary');
    await advanceTime(2000);

    setEditorHtml('');
    await advanceTime(2000);
    await closeEditor();

    expect(await listStoredTexts()).toEqual([]);
  });

  it('comes back with its last text on Undo', async () => {
    await openEditor('Important');
    setEditorHtml('');
    await closeEditor();

    await pressTestId('snackbar-action');

    expect(await screen.findByText('Important')).toBeOnTheScreen();
  });
});

describe('content', () => {
  it('sanitizes stored HTML before the editor loads it', async () => {
    await openEditor('Safe<img src="x" onerror="run()"><script>run()</script>');

    expect(screen.getByTestId('note-editor')).toHaveDisplayValue('<div>Safe</div>');
  });

  it('shows markup characters, a backslash, quotes and emoji as typed', async () => {
    await openEditor();

    setEditorHtml('3 &lt; 5 &amp;&amp; x &gt; 2 &lt;/div&gt; \\ "a" 👩‍🔬');
    await closeEditor();

    expect(await screen.findByText('3 < 5 && x > 2 </div> \\ "a" 👩‍🔬')).toBeOnTheScreen();
  });

  it("reloads the latest text when the WebView's process ends", async () => {
    await openEditor('Old');
    const crashedEditor = screen.getByTestId('note-editor');
    setEditorHtml('New');
    await advanceTime(50);

    fireEvent(crashedEditor, 'processGone');

    expect(screen.getByTestId('note-editor')).toHaveDisplayValue('<div>New</div>');
  });
});

describe('toolbar', () => {
  it('marks the formats at the caret', async () => {
    await openEditor();

    fireEvent(screen.getByTestId('note-editor'), 'formatsChange', ['bold']);

    expect(screen.getByRole('switch', { name: 'Bold' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Italics' })).not.toBeChecked();
  });

  it('sends formatting, undo and redo to the editor', async () => {
    const { adapters } = await openEditor();

    for (const label of ['Italics', 'Heading', 'Undo', 'Redo']) {
      fireEvent.press(screen.getByLabelText(label));
    }

    expect(adapters.editorActions).toEqual(['italic', 'heading2', 'undo', 'redo']);
  });
});

describe('dictation', () => {
  it("explains how to enable it in this platform's settings", async () => {
    await openEditor();

    fireEvent.press(screen.getByRole('button', { name: 'How to dictate' }));

    const expectedStep = Platform.OS === 'ios' ? /Enable Dictation/ : /Voice typing/;
    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  });

  it('does not repeat a dismissed tip', async () => {
    await openEditor();
    await pressTestId('dictation-tip-dismiss');
    await closeEditor();

    await pressTestId('class-add-text');

    await screen.findByTestId('note-editor');
    expect(screen.queryByTestId('dictation-tip')).not.toBeOnTheScreen();
  });
});
