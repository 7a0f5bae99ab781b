import { Card } from '@Components/Card';
import { commonStyles } from '@Components/commonStyles';
import { Notice } from '@Components/Notice';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useTranslate } from '@Contexts/contexts';
import type { RecordCounts } from '@UseCases/Data/importData';
import { sortBy } from 'es-toolkit';

export function CountList({ rows }: { rows: { label: string; count: number }[] }) {
  const { formatInteger } = useFormatter();
  return (
    <Card gap={8}>
      {rows.map(({ label, count }) => (
        <Row key={label} accessible>
          <Text color="secondary" style={commonStyles.fill}>
            {label}
          </Text>
          <Text preset="label">{formatInteger(count)}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function RecordCountList({ counts }: { counts: RecordCounts }) {
  const t = useTranslate();
  const tableNames = (Object.keys(counts) as (keyof RecordCounts)[]).filter(
    (name) => counts[name] > 0,
  );
  if (tableNames.length === 0)
    return <Notice category={CATEGORIES.information} title={t('data.noRecords')} />;
  return (
    <CountList
      rows={sortBy(
        tableNames.map((name) => ({ label: t(`data.tables.${name}`), count: counts[name] })),
        [({ count }) => -count],
      )}
    />
  );
}
