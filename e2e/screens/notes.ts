import type { Page } from '@playwright/test';

import { addBlock, getVisible, openLatestClass, openNewClass } from '../notebook';
import { closeNoteEditor, findNoteField, pasteIntoNote } from '../support/notes';
import type { CatalogueScreen } from '../support/screenCatalogue';
import { finishUtterance, installSpeechEngine, speakWord } from '../support/speech';

async function openNewNote(page: Page) {
  await openLatestClass(page, 'summaries');
  await addBlock(page, 'text');
  await findNoteField(page);
}

async function relaunchWithVoices(page: Page, voiceLanguages?: string[]) {
  await installSpeechEngine(page, voiceLanguages);
  await page.reload();
}

async function readSummaryAloud(page: Page, voiceLanguages?: string[]) {
  await relaunchWithVoices(page, voiceLanguages);
  await openLatestClass(page, 'summaries');
  await getVisible(page, 'class-block-read-aloud').first().click();
}

async function readSectionAloud(page: Page) {
  await page.getByTestId('class-menu').click();
  await page.getByTestId('class-menu-read-section').click();
}

export const screens: CatalogueScreen[] = [
  { name: 'editor-new', open: openNewNote },
  {
    name: 'editor',
    async open(page) {
      await openLatestClass(page);
      await getVisible(page, 'note-body').first().click();
      await findNoteField(page);
      await page
        .getByTestId('note-format-bulletList')
        .and(page.getByRole('switch', { checked: true }))
        .waitFor();
    },
  },
  {
    name: 'dictation-help',
    async open(page) {
      await openNewNote(page);
      await page.getByTestId('note-dictation-help').click();
      await page.getByTestId('dictation-sheet').waitFor();
    },
  },
  {
    name: 'long-note-card',
    async open(page) {
      await openNewNote(page);
      await pasteIntoNote(page, 'Equivalent fractions have the same value. '.repeat(40));
      await closeNoteEditor(page);
      await page.getByTestId('note-keep-reading').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reader',
    async open(page) {
      await readSummaryAloud(page);
      await finishUtterance(page);
      await speakWord(page, 'denominator');
      await page.getByTestId('reader-current-word').waitFor();
    },
  },
  {
    name: 'reader-section',
    async open(page) {
      await relaunchWithVoices(page);
      await openLatestClass(page);
      await readSectionAloud(page);
      await page.getByTestId('reader-current-sentence').waitFor();
    },
  },
  {
    // Stays at 1×: beyond that, a word can be wider than the screen and has to break.
    name: 'reader-zoom-buttons',
    async open(page) {
      await readSummaryAloud(page);
      await page.getByTestId('reader-zoom-toggle').click();
      await page.getByTestId('zoom-in').waitFor();
    },
  },
  {
    name: 'reader-language',
    async open(page) {
      await readSummaryAloud(page);
      await page.getByTestId('reader-language').click();
      await page.getByTestId('option-sheet').waitFor();
    },
  },
  {
    name: 'reader-no-engine',
    async open(page) {
      await readSummaryAloud(page, []);
      await page.getByTestId('reader-problem').waitFor();
    },
  },
  {
    name: 'reader-empty',
    options: { sample: false },
    async open(page) {
      await openNewClass(page);
      await readSectionAloud(page);
      await page.getByTestId('reader-empty').waitFor();
    },
  },
];
