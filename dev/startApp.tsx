import { registerRootComponent } from 'expo';

import App from '../App';
import type { Adapters } from '../src/adapters/Adapters';
import { openNotebookDatabase } from '../src/db/database';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { previewOptions } from './previewOptions';
import { loadSampleNotebook } from './sample/loadSampleNotebook';

async function loadSampleIfEmpty(adapters: Adapters): Promise<void> {
  const connection = await adapters.openDatabase();
  const database = await openNotebookDatabase(connection);
  const folderRows = await connection.execute('SELECT 1 FROM folders LIMIT 1', []);
  if (folderRows.length === 0) await loadSampleNotebook({ database, adapters });
}

export async function startApp(): Promise<void> {
  const adapters = createPreviewAdapters();
  if (previewOptions.shouldLoadSample) await loadSampleIfEmpty(adapters);
  registerRootComponent(() => <App adapters={adapters} />);
}
