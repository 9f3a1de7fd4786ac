import { expect, test } from '@playwright/test';

import { getVisible, openLatestClass } from './notebook';
import { dragBy } from './support/camera';
import { openApp } from './support/openApp';

test('enlarges a photo with a double tap and pans up to its edge', async ({ page }) => {
  await openApp(page, { sample: true });
  await openLatestClass(page);
  await getVisible(page, 'class-block-photo').getByTestId('block-image').click();
  const viewport = page.getByTestId('viewer-viewport');
  const getContentBox = () => page.getByTestId('viewer-content').boundingBox();

  await viewport.dblclick();
  await expect.poll(getContentBox).toMatchObject({ width: 975 });
  await dragBy(page, viewport, 180, 0);
  await dragBy(page, viewport, 180, 0);

  await expect.poll(getContentBox).toMatchObject({ x: 0, width: 975 });
});
