import { expect, type Locator, type Page } from '@playwright/test';

import { addBlock } from '../notebook';

/** Chromium's fake media UI grants every prompt, so the refusal is simulated in the page. */
export function denyCapturePermissions(page: Page) {
  return page.evaluate(() => {
    const permissionStatus = Object.create({ state: 'denied' });
    navigator.permissions.query = async () => permissionStatus;
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

export function setPageVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Starts in a class and waits until the camera delivers frames. */
export async function openCamera(page: Page, kind: 'photo' | 'video') {
  await addBlock(page, kind);
  await expect(page.getByTestId('camera').locator('video')).toHaveJSProperty('readyState', 4);
  await expect(page.getByTestId('camera-shutter')).toBeEnabled();
}

export async function recordVideoFor(page: Page, seconds: number) {
  await openCamera(page, 'video');
  await page.getByTestId('camera-shutter').click();
  await expect(page.getByTestId('camera-timer')).toHaveText(new RegExp(`^0:0[${seconds}-9]`));
}

/** Starts on the camera screen. */
export async function pickFiles(page: Page, mimeType: string, buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('camera-gallery').click();
  await (
    await chooser
  ).setFiles(buffers.map((buffer, index) => ({ name: `file-${index}`, mimeType, buffer })));
}

export async function dragBy(page: Page, handle: Locator, deltaX: number, deltaY: number) {
  await handle.hover();
  const box = (await handle.boundingBox())!;
  await page.mouse.down();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 40 });
  await page.mouse.up();
}

/** Starts in a class and returns the stored file of a block, as its viewer loads it. */
export async function readStoredImage(page: Page, blockImage: Locator) {
  await blockImage.scrollIntoViewIfNeeded();
  const thumbnailUri = await blockImage.locator('img[src]').last().getAttribute('src');
  await blockImage.click();
  // The viewer shows the thumbnail as a placeholder before it mounts the full image.
  const image = page
    .getByTestId('viewer-content')
    .locator(`img[src]:not([alt=""]):not([src="${thumbnailUri}"])`)
    .last();
  const base64 = await image.evaluate(async ({ src }: HTMLImageElement) => {
    const bytes = new Uint8Array(await (await fetch(src)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  });
  await page.getByTestId('image-viewer').getByTestId('header-back').click();
  return Buffer.from(base64, 'base64');
}

/** Makes every later file write fail as it does on a full disk. */
export function failFileWrites(page: Page) {
  return page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException('No space left on device', 'QuotaExceededError'));
  });
}

export function deleteStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('documents', { recursive: true });
  });
}
