import { buildApp } from '../app';
import { FolderInUse } from '../platform/db/folder-lock';
import type { Settings } from '../platform/settings';
import { beginWork } from '../platform/work';
import { askRunningServer } from './channel';
import { performTask, type TaskName } from './tasks';

export async function runTask(settings: Settings, name: TaskName, ...words: string[]) {
  const app = await buildApp(settings).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
  });
  if (!app) return askRunningServer(settings, name, words);
  return performTask(beginWork(app.services), name, words).finally(app.close);
}
