import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { State, type PinchGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestBlock, createTestClass } from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { emitAppState, renderApp } from '../../../test/renderApp';
import { listFolderSummaries } from '../../db/repositories/folders';
import type { BlockContent } from '../../types/blockContent';
import { createTextContent } from '../../utils/richText/createTextContent';

const NOTE = createTextContent('First sentence. The <b>second</b> one. Third.');

async function openClassWith(contents: BlockContent[], voiceLanguages = ['en-GB', 'es-ES']) {
  const adapters = createFakeAdapters();
  adapters.speech.voiceLanguages = voiceLanguages;
  const app = await renderApp({
    adapters,
    settings: { ttsRate: 1.5 },
    async seed(context) {
      const target = { classId: (await createTestClass(context)).id, section: 'general' } as const;
      for (const content of contents) await createTestBlock(context, target, content);
    },
  });
  await openLatestClass();
  return { ...app, speech: adapters.speech };
}

/** Presses a button that starts reading, and lets the engine list its voices. */
async function startReading(testId: string) {
  await fireEventAsync.press(await screen.findByTestId(testId));
}

async function readNoteAloud(content = NOTE) {
  const app = await openClassWith([content]);
  await startReading('class-block-read-aloud');
  await waitFor(() => expect(app.speech.currentUtterance).not.toBeNull());
  return app;
}

async function readSectionAloud() {
  await pressTestId('class-menu');
  await startReading('class-menu-read-section');
}

describe('read-aloud', () => {
  it("speaks from a block's button, at the chosen speed and in the app's language", async () => {
    const { speech } = await readNoteAloud();

    expect(speech.currentUtterance).toMatchObject({
      text: 'First sentence.',
      language: 'en',
      rate: 1.5,
    });
  });

  it('marks the current sentence and word', async () => {
    const { speech } = await readNoteAloud();

    act(() => speech.currentUtterance?.onDone());
    act(() => speech.currentUtterance?.onWord(4));

    expect(screen.getByTestId('reader-current-sentence')).toHaveAccessibleName('The second one.');
    expect(screen.getByTestId('reader-current-word')).toHaveTextContent('second');
  });

  it('stops after the last sentence and lets the screen sleep', async () => {
    const { speech, adapters } = await readNoteAloud(createTextContent('Only one.'));
    expect(adapters.keepAwake.isActive).toBe(true);

    act(() => speech.currentUtterance?.onDone());

    expect(screen.getByTestId('reader-play')).toHaveAccessibleName('Read aloud');
    await waitFor(() => expect(adapters.keepAwake.isActive).toBe(false));
  });

  it('resumes a pause from the start of the sentence', async () => {
    const { speech } = await readNoteAloud();
    act(() => speech.currentUtterance?.onDone());

    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    expect(speech.currentUtterance).toBeNull();
    await startReading('reader-play');

    await waitFor(() => expect(speech.currentUtterance?.text).toBe('The second one.'));
  });

  it('moves to the next, previous and tapped sentence', async () => {
    const { speech } = await readNoteAloud();

    for (const name of ['Next sentence', 'Previous sentence', 'Third.']) {
      fireEvent.press(screen.getByRole('button', { name }));
    }

    expect(speech.utterances.map(({ text }) => text)).toEqual([
      'First sentence.',
      'The second one.',
      'First sentence.',
      'Third.',
    ]);
  });

  it('ignores the end of an utterance that was stopped', async () => {
    const { speech } = await readNoteAloud();
    const stoppedUtterance = speech.currentUtterance;
    fireEvent.press(screen.getByRole('button', { name: 'Third.' }));

    act(() => stoppedUtterance?.onDone());

    expect(speech.currentUtterance?.text).toBe('Third.');
  });

  it('stops on leaving the screen', async () => {
    const { speech } = await readNoteAloud();

    await pressTestId('header-back');

    await waitFor(() => expect(speech.currentUtterance).toBeNull());
  });

  it('pauses when the app goes to the background', async () => {
    const { speech } = await readNoteAloud();

    await emitAppState('background');

    expect(speech.currentUtterance).toBeNull();
  });

  it('applies a new speed at once', async () => {
    const { speech } = await readNoteAloud();

    await pressTestId('reader-rate');
    fireEvent.press(await screen.findByLabelText('Increase: Read-aloud speed'));

    expect(speech.currentUtterance).toMatchObject({ text: 'First sentence.', rate: 1.6 });
  });

  it('switches language and stores it on the folder', async () => {
    const { speech, context } = await readNoteAloud();

    await pressTestId('reader-language');
    await pressTestId('reader-language-es');

    await waitFor(() => expect(speech.currentUtterance?.language).toBe('es'));
    expect(await context.database.read(listFolderSummaries)).toMatchObject([
      { speechLanguage: 'es' },
    ]);
  });

  it('speaks markup characters, a backslash, quotes and emoji as typed', async () => {
    const { speech } = await readNoteAloud(
      createTextContent('3 &lt; 5 &amp;&amp; x &gt; 2 &lt;/div&gt; \\ "a" 👩‍🔬'),
    );

    expect(speech.currentUtterance?.text).toBe('3 < 5 && x > 2 </div> \\ "a" 👩‍🔬');
  });

  it("reads a section's notes, captions and drawing text in order", async () => {
    const grid = { kind: 'grid', rows: 1, cols: 1, cellSize: 'm', cells: [['']], marks: [] };
    const { speech } = await openClassWith([
      createTextContent('A note'),
      { ...grid, caption: null },
      { ...grid, caption: 'Long division' },
      {
        kind: 'drawing',
        strokesJson: '{}',
        plain: 'Nucleus\nMembrane',
        background: 'blank',
        backgroundFileId: null,
        renderFileId: null,
        width: 100,
        height: 100,
        caption: 'The cell',
      },
    ] as BlockContent[]);

    await readSectionAloud();
    await waitFor(() => expect(speech.currentUtterance).not.toBeNull());
    while (speech.currentUtterance) act(() => speech.currentUtterance?.onDone());

    expect(speech.utterances.map(({ text }) => text)).toEqual([
      'A note',
      'Long division',
      'The cell',
      'Nucleus',
      'Membrane',
    ]);
  });
});

describe('problems', () => {
  it('says that an empty section has nothing to read', async () => {
    await openClassWith([]);

    await readSectionAloud();

    expect(await screen.findByText('Nothing to read yet')).toBeOnTheScreen();
  });

  it('says so when the device has no engine, and still shows the text', async () => {
    const { speech } = await openClassWith([NOTE], []);

    await startReading('class-block-read-aloud');

    expect(await screen.findByText('Read-aloud not available on this device')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'First sentence.' })).toBeOnTheScreen();
    expect(speech.utterances).toEqual([]);
  });

  it('warns when the language has no voice', async () => {
    await openClassWith([NOTE], ['es-MX']);

    await startReading('class-block-read-aloud');

    expect(await screen.findByText('No voice for this language')).toBeOnTheScreen();
  });

  it('reports an engine error and retries the same sentence', async () => {
    const { speech } = await readNoteAloud();
    act(() => speech.currentUtterance?.onDone());

    act(() => speech.currentUtterance?.onError());
    expect(screen.getByText('The voice stopped')).toBeOnTheScreen();
    await startReading('reader-play');

    await waitFor(() => expect(speech.currentUtterance?.text).toBe('The second one.'));
  });
});

describe('viewer', () => {
  async function viewLongNote() {
    const app = await openClassWith([
      createTextContent(`Start. ${'Fractions add up. '.repeat(11_112)}`),
    ]);
    await pressTestId('note-keep-reading');
    await screen.findByTestId('reader-screen');
    return app;
  }

  async function pinchReader(scale: number) {
    await act(async () => {
      fireGestureHandler<PinchGesture>(getByGestureTestId('reader-pinch'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1, focalY: 0 },
        { scale },
        { state: State.END, scale },
      ]);
    });
  }

  it('opens a 200,000-character note in silence and mounts only its first rows', async () => {
    const { speech } = await viewLongNote();

    expect((await screen.findAllByTestId('reader-sentence')).length).toBeLessThan(50);
    expect(speech.utterances).toEqual([]);
  });

  it('changes the font size with the zoom buttons', async () => {
    await viewLongNote();

    await pressTestId('zoom-in');

    expect(screen.getByText('Start.')).toHaveStyle({ fontSize: 48, lineHeight: 72 });
  });

  it.each([
    [0.5, 24],
    [2.5, 60],
    [9, 120],
  ])('sets the font size after a pinch by %d to %d', async (scale, fontSize) => {
    await viewLongNote();

    await pinchReader(scale);

    await waitFor(() => expect(screen.getByText('Start.')).toHaveStyle({ fontSize }));
  });

  it('zooms to 2× on a double tap', async () => {
    await viewLongNote();

    await act(async () => fireGestureHandler(getByGestureTestId('reader-double-tap')));

    await waitFor(() => expect(screen.getByTestId('zoom-level')).toHaveTextContent('2×'));
  });
});
