import type { BlockTarget } from '../src/types/records';
import type { TestContext } from './createTestContext';
import { readDrawings } from './drawingFactories';
import { layOutCanvas, saveDrawing } from './drawingSteps';
import { createTestClass } from './factories';
import { openLatestClass, pressTestId } from './notebookNavigation';
import { renderApp } from './renderApp';

/** Opens the General section of a class that `seed` has filled. */
export async function renderSection<Seeded>(
  seed: (context: TestContext, target: BlockTarget) => Promise<Seeded>,
) {
  const app = await renderApp({
    async seed(context) {
      const target = { classId: (await createTestClass(context)).id, section: 'general' } as const;
      return { target, result: await seed(context, target) };
    },
  });
  await openLatestClass();
  const { target, result } = app.seeded;

  /** Presses Save and returns the last drawing of the section. */
  async function saveAndRead() {
    await saveDrawing();
    return (await readDrawings(app.context, target)).at(-1)!;
  }

  return { ...app, target, seeded: result, saveAndRead };
}

export async function renderNewDrawing() {
  const app = await renderSection(async () => null);
  await pressTestId('class-add-drawing');
  await layOutCanvas();
  return app;
}
