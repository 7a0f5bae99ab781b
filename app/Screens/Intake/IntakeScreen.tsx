import { Button, IconButton } from '@Components/Button';
import { Card, ListCard } from '@Components/Card';
import { calculateProgress } from '@Components/Charts/ProgressBar';
import { ProgressRing } from '@Components/Charts/ProgressRing';
import { DeleteEntryButton } from '@Components/DeleteEntryButton';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { Notice } from '@Components/Notice';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import type { ColorName } from '@Constants/theme';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import type { IntakeKind, IntakeLog } from '@Domain/Intake/intakeLog';
import { useQuery } from '@Hooks/useQuery';
import { joinDetails } from '@Locales/joinDetails';
import { SettingsSheet } from '@Screens/Settings/SettingsSheet';
import { deleteIntakeLog, saveIntakeLog } from '@UseCases/Intake/logIntake';
import { readTodayIntake } from '@UseCases/Intake/readTodayIntake';
import { StyleSheet } from 'react-native';

import { CaffeineCard } from './Components/CaffeineCard';
import { IntakeSheet } from './IntakeSheet';

interface BudgetCardProps {
  kind: IntakeKind;
  value: number;
  target: number;
  status: string;
  statusColor: ColorName;
}

function BudgetCard({ kind, value, target, status, statusColor }: BudgetCardProps) {
  const t = useTranslate();
  const { formatInteger, formatMetric } = useFormatter();
  const openSheet = useOpenSheet();
  const { icon, tone } = CATEGORIES[kind];
  const isGoalReached = kind === 'water' && value >= target;
  return (
    <Card fill align="center" justify="space-between" style={styles.budgetCard}>
      <ProgressRing
        progress={calculateProgress(value, target)}
        size={116}
        strokeWidth={10}
        tone={tone}
      >
        <Icon name={isGoalReached ? 'checkmark-circle' : icon} color={tone} />
        <Text preset="heading" isCompact>
          {formatInteger(value)}
        </Text>
        <Caption preset="small" isCompact>
          / {formatMetric(kind, target)}
        </Caption>
      </ProgressRing>
      <Caption color={statusColor} isCentered>
        {status}
      </Caption>
      <Button
        isSmall
        variant={tone}
        icon="add"
        label={t(`metrics.${kind}`)}
        onPress={() => openSheet(<IntakeSheet kind={kind} />)}
      />
    </Card>
  );
}

function EntryRow({ log, isLate }: { log: IntakeLog; isLate: boolean }) {
  const t = useTranslate();
  const { formatMetric, formatTimestamp } = useFormatter();
  const title = joinDetails([
    log.drinkType ? t(`intake.drinks.${log.drinkType}`) : t(`metrics.${log.kind}`),
    formatMetric(log.kind, log.amount),
  ]);
  return (
    <ListRow
      category={CATEGORIES[log.kind]}
      title={title}
      subtitle={joinDetails([formatTimestamp(log.ts), isLate && t('intake.afterCutoff')])}
      subtitleColor={isLate ? 'amber' : 'secondary'}
      trailing={
        <DeleteEntryButton
          title={title}
          entry={log}
          deleteEntry={deleteIntakeLog}
          restoreEntry={saveIntakeLog}
        />
      }
    />
  );
}

export function IntakeScreen() {
  const t = useTranslate();
  const { formatMetric } = useFormatter();
  const openSheet = useOpenSheet();
  const { budget, totals, entries } = useQuery(readTodayIntake);
  const missingMl = budget.waterGoalMl - totals.waterMl;
  return (
    <Screen
      title={t('intake.title')}
      headerAction={
        <IconButton
          icon="options-outline"
          label={t('settings.sections.budgets')}
          onPress={() => openSheet(<SettingsSheet section="budgets" />)}
        />
      }
    >
      <Row align="stretch">
        <BudgetCard
          kind="water"
          value={totals.waterMl}
          target={budget.waterGoalMl}
          status={
            missingMl > 0
              ? t('intake.toGo', { amount: formatMetric('water', missingMl) })
              : t('intake.goalReached')
          }
          statusColor={missingMl > 0 ? 'secondary' : 'green'}
        />
        <BudgetCard
          kind="caffeine"
          value={totals.caffeineMg}
          target={budget.caffeineCapMg}
          status={
            totals.isOverCap
              ? t('intake.overCap')
              : t('intake.underCap', {
                  amount: formatMetric('caffeine', budget.caffeineCapMg - totals.caffeineMg),
                })
          }
          statusColor={totals.isOverCap ? 'amber' : 'secondary'}
        />
      </Row>
      <CaffeineCard />
      <SectionHeader title={t('common.today')} />
      {entries.length === 0 ? (
        <Notice
          category={CATEGORIES.water}
          title={t('intake.emptyTitle')}
          message={t('intake.emptyMessage')}
        />
      ) : (
        <ListCard>
          {entries.map((entry) => (
            <EntryRow key={entry.log.id} {...entry} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ budgetCard: { paddingHorizontal: 8 } });
