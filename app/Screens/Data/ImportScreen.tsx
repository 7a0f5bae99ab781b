import { Button } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { EmptyState, Introduction } from '@Components/EmptyState';
import { SwitchRow } from '@Components/Fields/SwitchRow';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import { useAppContext, useFormatter, useTranslate } from '@Contexts/contexts';
import { useLeaveScreen } from '@Hooks/useLeaveScreen';
import { countFileRecords, importData, type ImportReport } from '@UseCases/Data/importData';
import {
  discardImportFiles,
  type ImportSource,
  openImportFile,
} from '@UseCases/Data/openImportFile';
import { useEffect, useState } from 'react';

import { CountList, RecordCountList } from './Components/CountList';
import { useDataAction } from './hooks/useDataAction';

function ImportSummary({ report }: { report: ImportReport }) {
  const t = useTranslate();
  const leaveScreen = useLeaveScreen();
  const shownCounts = (
    ['addedCount', 'existingCount', 'overlapCount', 'missingImageCount'] as const
  ).filter((name) => name === 'addedCount' || report[name] > 0);
  return (
    <Screen
      isImmediate
      title={t('data.import')}
      footer={<Button label={t('common.done')} onPress={leaveScreen} />}
    >
      <Introduction
        category={CATEGORIES.success}
        title={t('data.imported')}
        message={t('data.importedMessage')}
      />
      <CountList
        rows={shownCounts.map((name) => ({ label: t(`data.report.${name}`), count: report[name] }))}
      />
    </Screen>
  );
}

export function ImportScreen() {
  const t = useTranslate();
  const { formatDateTime } = useFormatter();
  const context = useAppContext();
  const { isBusy, failure, runDataAction } = useDataAction();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [shouldImportSettings, setShouldImportSettings] = useState(true);
  const [report, setReport] = useState<ImportReport | null>(null);
  useEffect(() => () => discardImportFiles(context), [context]);

  if (report) return <ImportSummary report={report} />;
  return (
    <Screen
      isImmediate
      title={t('data.import')}
      footer={
        <>
          {failure && (
            <Notice category={CATEGORIES.error} title={t('data.importFailed')} message={failure} />
          )}
          {source ? (
            <>
              <Button
                icon="download-outline"
                label={t('data.importAction')}
                isBusy={isBusy}
                onPress={() =>
                  runDataAction(() =>
                    importData(context, source, shouldImportSettings).then(setReport),
                  )
                }
              />
              <Button
                isSmall
                variant="text"
                label={t('common.cancel')}
                disabled={isBusy}
                onPress={() => setSource(null)}
              />
            </>
          ) : (
            <Button
              icon="folder-open-outline"
              label={t('data.chooseFile')}
              isBusy={isBusy}
              onPress={() => runDataAction(() => openImportFile(context).then(setSource))}
            />
          )}
        </>
      }
    >
      {source ? (
        <>
          <Notice
            category={CATEGORIES.import}
            title={t('data.exportedAt', {
              time: formatDateTime(Date.parse(source.document.exportedAt)),
            })}
            message={t('data.mergeRule')}
          />
          <ListCard>
            <SwitchRow
              title={t('data.importSettings')}
              subtitle={t('data.importSettingsHint')}
              value={shouldImportSettings}
              onChange={setShouldImportSettings}
            />
          </ListCard>
          <SectionHeader title={t('data.contents')} />
          <RecordCountList counts={countFileRecords(source)} />
        </>
      ) : (
        <EmptyState
          category={CATEGORIES.import}
          title={t('data.importTitle')}
          message={t('data.importMessage')}
        />
      )}
    </Screen>
  );
}
