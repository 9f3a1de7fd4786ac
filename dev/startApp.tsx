import { registerRootComponent } from 'expo';

import App from '../App';
import type { Adapters } from '../src/adapters/Adapters';
import { openNotebookDatabase } from '../src/db/database';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { keepCoveredScreenLayout } from './keepCoveredScreenLayout';
import { keepFocusAfterTap } from './keepFocusAfterTap';
import { previewOptions } from './previewOptions';
import { loadLargeFolder } from './sample/loadLargeFolder';
import { loadSampleNotebook } from './sample/loadSampleNotebook';

async function loadSampleIfEmpty(adapters: Adapters): Promise<void> {
  const connection = await adapters.openDatabase();
  const database = await openNotebookDatabase(connection);
  const folderRows = await connection.execute('SELECT 1 FROM folders LIMIT 1', []);
  if (folderRows.length > 0) return;

  const context = { database, adapters };
  const { classCount } = previewOptions;
  await (classCount ? loadLargeFolder(context, classCount) : loadSampleNotebook(context));
}

export async function startApp(): Promise<void> {
  const adapters = createPreviewAdapters();
  if (previewOptions.shouldLoadSample || previewOptions.classCount)
    await loadSampleIfEmpty(adapters);
  keepCoveredScreenLayout();
  keepFocusAfterTap();
  registerRootComponent(() => <App adapters={adapters} />);
}
