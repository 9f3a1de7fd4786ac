import type { Page } from '@playwright/test';

declare global {
  interface Window {
    currentUtterance: SpeechSynthesisUtterance | null;
  }
}

/** Replaces the browser's speech engine with one that the test drives. Call it before a load. */
export async function installSpeechEngine(page: Page, voiceLanguages = ['en-GB', 'es-ES']) {
  await page.addInitScript((languages) => {
    window.currentUtterance = null;
    speechSynthesis.getVoices = () => languages.map((lang) => ({ lang }) as SpeechSynthesisVoice);
    speechSynthesis.speak = (utterance) => (window.currentUtterance = utterance);
    speechSynthesis.cancel = () => (window.currentUtterance = null);
  }, voiceLanguages);
}

export function getUtterance(page: Page) {
  return page.evaluate(() => {
    const utterance = window.currentUtterance;
    return utterance && { text: utterance.text, language: utterance.lang, rate: utterance.rate };
  });
}

export async function finishUtterance(page: Page) {
  await page.waitForFunction(() => window.currentUtterance !== null);
  await page.evaluate(() => {
    const utterance = window.currentUtterance!;
    window.currentUtterance = null;
    utterance.dispatchEvent(new SpeechSynthesisEvent('end', { utterance }));
  });
}

export async function speakWord(page: Page, word: string) {
  await page.waitForFunction((text) => window.currentUtterance?.text.includes(text), word);
  await page.evaluate((text) => {
    const utterance = window.currentUtterance!;
    const charIndex = utterance.text.indexOf(text);
    utterance.dispatchEvent(new SpeechSynthesisEvent('boundary', { utterance, charIndex }));
  }, word);
}
