import { expect, type Page } from '@playwright/test';

import { openImage } from '../../test/imageFixtures';
import { addBlock, openBlockMenu } from '../notebook';

/** The strip of zoom buttons under the page. */
const CONTROLS_HEIGHT = 56;

type Point = { x: number; y: number };

/** Returns a function from fractions of the page to the screen, at zoom 1. */
export async function locatePage(page: Page, aspectRatio: number) {
  const canvas = page.getByTestId('drawing-canvas');
  // The trial action waits until the screen has finished sliding in.
  await canvas.click({ trial: true });
  const box = (await canvas.boundingBox())!;
  const frameHeight = box.height - CONTROLS_HEIGHT;
  const width = Math.min(box.width, frameHeight * aspectRatio);
  return (x: number, y: number): Point => ({
    x: box.x + box.width / 2 + (x - 0.5) * width,
    y: box.y + frameHeight / 2 + ((y - 0.5) * width) / aspectRatio,
  });
}

/** Drags one finger for each pair, at the same time, through the browser's input pipeline. */
export async function dragFingers(page: Page, ...drags: [from: Point, to: Point][]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = drags.map(([from, to], id) => ({
      id,
      ...interpolatePoint(from, to, step / stepCount),
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function dragStylus(page: Page, from: Point, to: Point, force: number) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', point: Point) =>
    session.send('Input.dispatchMouseEvent', {
      ...point,
      type,
      force,
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
    });
  await send('mousePressed', from);
  for (let step = 1; step <= 12; step++)
    await send('mouseMoved', interpolatePoint(from, to, step / 12));
  await send('mouseReleased', to);
}

function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
}

export async function saveDrawing(page: Page) {
  await page.getByTestId('drawing-save').click();
  await page.getByTestId('drawing-editor').waitFor({ state: 'detached' });
}

/** Returns the newest photo or drawing render in the preview's documents directory. */
export async function readNewestImage(page: Page, extension: 'jpg' | 'png') {
  const base64 = await page.evaluate(async (suffix) => {
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('documents');
    const names = (await Array.fromAsync(directory.keys())).filter(
      (name) => name.endsWith(suffix) && !name.includes('thumbnail'),
    );
    const file = await (await directory.getFileHandle(names.sort().at(-1)!)).getFile();
    const bytes = new Uint8Array(await file.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }, extension);
  return Buffer.from(base64, 'base64');
}

export async function writeOverPhoto(page: Page) {
  await openBlockMenu(page, 'photo');
  await page.getByTestId('block-menu-write-over').click();
}

/** Adds a drawing over a photocopy. Its answers go at 22%, 40% and 58% of its height. */
export async function openWorksheet(page: Page) {
  const questions = ['1.  7 × 8 =', '2.  The capital of Peru is', '3.  Why do plants need light?'];
  const rows = questions.map(
    (question, index) =>
      `<text x="70" y="${200 + index * 216}">${question}</text>
       <rect x="110" y="${288 + index * 216}" width="700" height="2"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-size="34">
    <rect width="900" height="1200" fill="#D9D6CC"/>
    <text x="70" y="100" font-size="48">Revision sheet</text>${rows.join('')}</svg>`;
  const buffer = await openImage(Buffer.from(svg)).jpeg().toBuffer();

  await addBlock(page, 'drawing');
  await page.getByTestId('drawing-paper').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('drawing-paper-gallery').click();
  await (await chooser).setFiles({ name: 'worksheet.jpg', mimeType: 'image/jpeg', buffer });
  return locatePage(page, 3 / 4);
}

export async function typeTextAt(page: Page, { x, y }: Point, text: string) {
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId('drawing-text-input')).toBeFocused();
  await page.keyboard.type(text);
}
