import { readFileSync } from 'node:fs';

const FONT_PATH = require.resolve('@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf');

export function createFakeDrawingAdapters() {
  return { drawingFont: new Uint8Array(readFileSync(FONT_PATH)) };
}
