import type { FileExchange } from '@Services/FileExchange';
import type { Services } from '@Services/Services';

import { DATABASE_PATH, SHARE_DIRECTORY } from './filePaths';

/** Lets the user save a database that the app cannot open. */
export async function shareDatabaseFile({ files, fileExchange }: Services): Promise<void> {
  const path = `${SHARE_DIRECTORY}/daycrest.db` as const;
  await files.copyFile(DATABASE_PATH, path);
  await fileExchange.shareFile(path, 'application/vnd.sqlite3');
}

export async function shareWeekImage(
  { fileExchange }: Services,
  viewRef: Parameters<FileExchange['captureView']>[0],
): Promise<void> {
  const path = `${SHARE_DIRECTORY}/daycrest-week.png` as const;
  await fileExchange.captureView(viewRef, path);
  await fileExchange.shareFile(path, 'image/png');
}
