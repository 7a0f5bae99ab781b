import { Button, IconButton } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { describePeak } from '@Components/Charts/EnergyChart';
import { Disclaimer } from '@Components/Disclaimer';
import { SegmentedField } from '@Components/Fields/ChoiceFields';
import { ListRow } from '@Components/ListRow';
import { ScreenBody, ScreenFrame } from '@Components/Screen';
import { Sheet } from '@Components/Sheet';
import { Caption, Text } from '@Components/Text';
import { UpgradePrompt } from '@Components/UpgradePrompt';
import { CATEGORIES } from '@Constants/categories';
import { useFormatter, useOpenSheet, useTranslate } from '@Contexts/contexts';
import { listEnergyBands } from '@Domain/Energy/energyCurve';
import { getLength } from '@Domain/Time/interval';
import { shiftDate } from '@Domain/Time/localDate';
import { useQuery, useToday } from '@Hooks/useQuery';
import { useNavigation } from '@react-navigation/native';
import { MoodSheet } from '@Screens/CheckIn/MoodSheet';
import {
  type EnergyForecast,
  readEnergyForecast,
  readForecastBasis,
} from '@UseCases/Energy/readEnergyForecast';
import { readCaffeineForecast } from '@UseCases/Intake/readTodayIntake';
import { readFeatureAccess } from '@UseCases/Premium/entitlementCache';
import { maxBy } from 'es-toolkit';
import { useDeferredValue, useState } from 'react';

import { CurveCard } from './Components/CurveCard';

const WIND_DOWN_MIN = 90;

function WindowList({ forecast, isToday }: { forecast: EnergyForecast; isToday: boolean }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { bedtimeMg } = useQuery(readCaffeineForecast);
  const { curve, waking, limitMin } = forecast;
  const lowWindow =
    curve.dip ??
    maxBy(
      listEnergyBands(curve).filter(({ band }) => band === 'low'),
      getLength,
    );
  return (
    <ListCard>
      <ListRow
        category={CATEGORIES.deep}
        title={t('twin.peak')}
        subtitle={t('twin.peakHint')}
        value={describePeak(t, formatter, forecast)}
        valueColor="indigo"
      />
      {limitMin === null && lowWindow && (
        <ListRow
          category={CATEGORIES.rest}
          title={t(curve.dip ? 'twin.dip' : 'twin.low')}
          subtitle={t('twin.dipHint')}
          value={formatter.formatInterval(lowWindow)}
          valueColor="teal"
        />
      )}
      <ListRow
        category={CATEGORIES.shutdown}
        title={t('block.titles.windDown')}
        subtitle={
          isToday && bedtimeMg > 0
            ? t('intake.atBedtime', { amount: formatter.formatMetric('caffeine', bedtimeMg) })
            : t('twin.windDownHint')
        }
        value={formatter.formatMinute(waking.end - WIND_DOWN_MIN)}
        valueColor="pink"
      />
    </ListCard>
  );
}

function ForecastBody() {
  const t = useTranslate();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const isLimited = useQuery(readFeatureAccess).curveLimitMin !== null;
  const [selectedOffset, setSelectedOffset] = useState(0);
  const dayOffset = isLimited ? 0 : selectedOffset;
  const date = shiftDate(today, useDeferredValue(dayOffset));
  const forecast = useQuery(readEnergyForecast, date);
  const basis = useQuery(readForecastBasis, date);
  return (
    <ScreenBody>
      <SegmentedField
        isLabelHidden
        label={t('block.day')}
        choices={[
          { value: 0, label: t('common.today') },
          { value: 1, label: t('common.tomorrow'), icon: isLimited ? 'lock-closed' : undefined },
        ]}
        value={dayOffset}
        onChange={(offset) =>
          isLimited && offset > 0
            ? navigation.navigate('Paywall', { source: 'energyTwin' })
            : setSelectedOffset(offset)
        }
      />
      <CurveCard key={date} forecast={forecast} basis={basis} isToday={date === today} />
      <UpgradePrompt name="energyTwin" />
      <WindowList forecast={forecast} isToday={date === today} />
      <Button
        variant="secondary"
        label={t('twin.rateNow')}
        onPress={() => openSheet(<MoodSheet />)}
      />
      <Caption preset="small" isCentered>
        {basis.ratingCount > 0
          ? t('twin.basis', { count: basis.ratingCount })
          : t('twin.noRatings')}
      </Caption>
      <Disclaimer />
    </ScreenBody>
  );
}

export function EnergyTwinScreen() {
  const t = useTranslate();
  const openSheet = useOpenSheet();
  const explanation = (
    <Sheet title={t('about.modelTitle')}>
      <Text color="secondary">{t('about.model')}</Text>
      <Disclaimer />
    </Sheet>
  );
  return (
    <ScreenFrame
      title={t('twin.title')}
      headerAction={
        <IconButton
          icon="information-circle-outline"
          label={t('about.modelTitle')}
          onPress={() => openSheet(explanation)}
        />
      }
    >
      <ForecastBody />
    </ScreenFrame>
  );
}
