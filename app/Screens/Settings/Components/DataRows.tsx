import { ListCard } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { ChoiceSheet } from '@Components/Sheet';
import { Spinner } from '@Components/Spinner';
import { CATEGORIES } from '@Constants/categories';
import { useOpenSheet, useTranslate } from '@Contexts/contexts';
import { useBusyAction } from '@Hooks/useBusyAction';
import { useNavigation } from '@react-navigation/native';
import { useLastExportText } from '@Screens/Data/hooks/useLastExportText';
import { deleteAllData } from '@UseCases/Data/deleteAllData';

export function DataRows() {
  const t = useTranslate();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { isBusy: isDeleting, runBusyAction } = useBusyAction();
  const confirmation = (
    <ChoiceSheet
      title={t('data.deleteTitle')}
      message={t('data.deleteMessage')}
      choices={[
        { label: t('data.exportFirst'), onPress: () => navigation.navigate('Export') },
        {
          label: t('data.deleteConfirm'),
          variant: 'danger',
          onPress: () => runBusyAction(deleteAllData),
        },
      ]}
    />
  );
  return (
    <ListCard>
      <ListRow
        category={CATEGORIES.export}
        title={t('data.export')}
        subtitle={useLastExportText()}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        category={CATEGORIES.import}
        title={t('data.import')}
        subtitle={t('data.importHint')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        category={{ icon: 'trash', tone: 'red' }}
        title={t('data.deleteAll')}
        trailing={isDeleting && <Spinner />}
        onPress={() => openSheet(confirmation)}
      />
    </ListCard>
  );
}
