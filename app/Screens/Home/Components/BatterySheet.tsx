import { Button } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { ListRow } from '@Components/ListRow';
import { CATEGORIES } from '@Constants/categories';
import { useCurrentSheet, useFormatter, useTranslate } from '@Contexts/contexts';
import { FULL_SLEEP_MIN } from '@Domain/Scores/bodyBattery';
import type { Recovery } from '@Domain/Scores/recovery';
import { HOUR_MIN } from '@Domain/Time/units';
import { useQuery } from '@Hooks/useQuery';
import { formatSigned } from '@Locales/formatSigned';
import { useNavigation } from '@react-navigation/native';
import { HealthRow } from '@Screens/Health/Components/HealthRow';
import { describeHrv, describeSleep } from '@Screens/Health/healthText';
import { readTodayOverview } from '@UseCases/Scores/readTodayOverview';

import { ScoreSheet } from './ScoreSheet';

function selectAdvice({ checkIn, health }: Recovery) {
  if (checkIn === null) return 'checkIn';
  return (health?.sleepMin ?? FULL_SLEEP_MIN) < FULL_SLEEP_MIN - HOUR_MIN ? 'sleep' : 'rest';
}

export function BatterySheet() {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { closeSheet } = useCurrentSheet();
  const { battery, recovery } = useQuery(readTodayOverview);
  const { parts } = battery;
  const { health, checkIn } = recovery;

  function openScreen(name: 'Health' | 'CheckIn') {
    closeSheet();
    navigation.navigate(name);
  }

  return (
    <ScoreSheet
      metric="bodyBattery"
      value={battery.currentValue}
      advice={t(`battery.advice.${selectAdvice(recovery)}`)}
    >
      <ListCard>
        <ListRow
          category={CATEGORIES.bodyBattery}
          title={t('battery.base')}
          value={String(parts.base)}
        />
        {parts.sleep !== null && (
          <ListRow
            category={CATEGORIES.sleepMin}
            title={t('metrics.sleepMin')}
            subtitle={describeSleep(t, formatter, health) ?? t('battery.assumed')}
            value={formatSigned(parts.sleep)}
          />
        )}
        {parts.hrv !== null && (
          <ListRow
            category={CATEGORIES.hrvMs}
            title={t('metrics.hrvMs')}
            subtitle={describeHrv(t, formatter, recovery) ?? t('battery.assumed')}
            value={formatSigned(parts.hrv)}
          />
        )}
        <ListRow
          category={CATEGORIES.mood}
          title={t('checkIn.title')}
          subtitle={
            checkIn ? t('battery.energyRating', { energy: checkIn.energy }) : t('battery.noCheckIn')
          }
          value={formatSigned(parts.checkIn)}
        />
        <ListRow
          category={CATEGORIES.deep}
          title={t('battery.drain')}
          subtitle={t('battery.drainHint')}
          value={formatSigned(-parts.drain)}
        />
        <ListRow
          category={CATEGORIES.rest}
          title={t('battery.rest')}
          subtitle={t('battery.restHint')}
          value={formatSigned(parts.rest)}
        />
      </ListCard>
      <ListCard>
        <HealthRow onPress={() => openScreen('Health')} />
      </ListCard>
      <Button
        variant="secondary"
        label={t(checkIn ? 'home.editCheckIn' : 'checkIn.title')}
        onPress={() => openScreen('CheckIn')}
      />
    </ScoreSheet>
  );
}
