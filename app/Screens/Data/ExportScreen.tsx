import { Button } from '@Components/Button';
import { Introduction } from '@Components/EmptyState';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import { useTranslate } from '@Contexts/contexts';
import { useQuery } from '@Hooks/useQuery';
import { exportData } from '@UseCases/Data/exportData';
import { countUserRecords } from '@UseCases/Data/importData';
import { useState } from 'react';

import { RecordCountList } from './Components/CountList';
import { useDataAction } from './hooks/useDataAction';
import { useLastExportText } from './hooks/useLastExportText';

function ExportContents() {
  return <RecordCountList counts={useQuery(countUserRecords)} />;
}

export function ExportScreen() {
  const t = useTranslate();
  const { isBusy, failure, runDataAction } = useDataAction();
  const [wasShared, setWasShared] = useState(false);
  const lastExportText = useLastExportText();
  return (
    <Screen
      title={t('data.export')}
      footer={
        <>
          {failure && (
            <Notice category={CATEGORIES.error} title={t('data.exportFailed')} message={failure} />
          )}
          <Button
            icon="share-outline"
            label={t(isBusy ? 'data.exporting' : 'data.exportAction')}
            isBusy={isBusy}
            onPress={() => runDataAction((context) => exportData(context).then(setWasShared))}
          />
        </>
      }
    >
      <Introduction
        category={CATEGORIES.export}
        title={t('data.exportTitle')}
        message={t('data.exportMessage')}
      />
      <Notice
        category={wasShared ? CATEGORIES.success : CATEGORIES.information}
        title={lastExportText}
        message={t(wasShared ? 'data.exported' : 'data.keepSafe')}
      />
      <SectionHeader title={t('data.contents')} />
      <ExportContents />
    </Screen>
  );
}
