import type { ServiceContext } from '../src/services/ServiceContext';
import { createTestClass, createTestFolder, createTestNote } from './factories';
import { renderApp } from './renderApp';

async function seedBiology(context: ServiceContext) {
  const { id: folderId } = await createTestFolder(context, { name: 'Biología', color: 'green' });
  const { id: classId } = await createTestClass(context, { folderId, number: 9, title: 'Tejidos' });
  const target = { classId, section: 'summaries' } as const;
  const note = await createTestNote(context, target, 'La célula es la unidad de la vida');
  return { folderId, classId, target, note };
}

export type Biology = Awaited<ReturnType<typeof seedBiology>>;

/** Launches the app with one folder, class and note, and whatever `extendSeed` adds. */
export function renderBiology(
  extendSeed?: (context: ServiceContext, biology: Biology) => Promise<unknown>,
) {
  return renderApp({
    seed: async (context) => {
      const biology = await seedBiology(context);
      await extendSeed?.(context, biology);
      return biology;
    },
  });
}
