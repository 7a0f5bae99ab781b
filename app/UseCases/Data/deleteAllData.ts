import { clearAllTables } from '@Database/allTables';
import { resetStore } from '@Store/store';
import { type AppContext, commitChanges } from '@UseCases/context';
import { refreshEntitlement } from '@UseCases/Premium/entitlementCache';
import { reconcileReminders } from '@UseCases/Reminders/reconcileReminders';

import { EXPORT_DIRECTORY, IMAGE_DIRECTORY, IMPORT_DIRECTORY, SHARE_DIRECTORY } from './filePaths';

/** Returns the app to a fresh install. A purchase belongs to the store account and is read again. */
export async function deleteAllData(context: AppContext): Promise<void> {
  commitChanges(context, () => clearAllTables(context.database));
  context.store.dispatch(resetStore());
  await context.persistor.flush();
  context.keyValueStorage.clearAll();
  for (const directory of [
    IMAGE_DIRECTORY,
    SHARE_DIRECTORY,
    EXPORT_DIRECTORY,
    IMPORT_DIRECTORY,
  ] as const) {
    context.files.deleteDirectory(directory);
  }
  await reconcileReminders(context);
  await refreshEntitlement(context);
}
