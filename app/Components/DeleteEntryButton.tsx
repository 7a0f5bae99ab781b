import { useTranslate } from '@Contexts/contexts';
import { useBusyAction } from '@Hooks/useBusyAction';
import { useShowUndoToast } from '@Hooks/useShowUndoToast';
import type { AppContext } from '@UseCases/context';

import { IconButton } from './Button';

interface DeleteEntryButtonProps<Entry> {
  title: string;
  entry: Entry;
  deleteEntry: (context: AppContext, entry: Entry) => void;
  restoreEntry: (context: AppContext, entry: Entry) => void;
}

/** Deletes a log entry at once and offers Undo. */
export function DeleteEntryButton<Entry>({
  title,
  entry,
  deleteEntry,
  restoreEntry,
}: DeleteEntryButtonProps<Entry>) {
  const t = useTranslate();
  const { isBusy, runBusyAction } = useBusyAction();
  const showUndoToast = useShowUndoToast();

  function deleteWithUndo(context: AppContext) {
    deleteEntry(context, entry);
    showUndoToast({ message: t('common.entryDeleted') }, () => restoreEntry(context, entry));
  }

  return (
    <IconButton
      icon="trash-outline"
      color="secondary"
      label={t('common.deleteItem', { title })}
      isBusy={isBusy}
      onPress={() => runBusyAction(deleteWithUndo)}
    />
  );
}
