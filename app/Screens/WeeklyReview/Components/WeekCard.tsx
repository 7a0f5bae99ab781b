import { GradientCard } from '@Components/GradientCard';
import { Column, Row } from '@Components/Stack';
import { Caption, Text } from '@Components/Text';
import { RADIUS } from '@Constants/layout';
import { useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import type { WeekSummary } from '@Domain/Insights/summarizeWeek';
import { NO_VALUE } from '@Locales/createFormatter';
import { formatPercent } from '@Locales/formatPercent';
import type { WeeklyReview } from '@UseCases/Insights/readWeeklyReview';
import { StyleSheet, View } from 'react-native';

const MAX_BAR_HEIGHT = 104;
/** A smaller change in focus time counts as none. */
const MIN_FOCUS_CHANGE_MIN = 6;

export const WEEK_FIGURES = ['bodyBattery', 'integrity', 'habitPercent'] as const;

function IntegrityBars({ week }: { week: WeekSummary }) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <Row gap={6} align="flex-end">
      {week.integrityByDay.map(({ date, value }) => (
        <Column key={date} accessible fill gap={4} align="center">
          <Text preset="small" color="onPrimary" isCompact>
            {value ?? NO_VALUE}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(3, (MAX_BAR_HEIGHT * (value ?? 0)) / 100),
                backgroundColor:
                  date === week.bestDay?.date ? colors.highlight : colors.onPrimaryMuted,
              },
            ]}
          />
          <Text preset="small" color="onPrimary" isCompact>
            {formatDate(date, 'shortWeekday')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** The card that Share renders to an image. */
export function WeekCard({
  review: { week, finishedDays, previousWeek },
}: {
  review: WeeklyReview;
}) {
  const t = useTranslate();
  const { colors } = useTheme();
  const { formatDate, formatHours } = useFormatter();
  const changeMin =
    previousWeek.integrity === null ? 0 : finishedDays.focusMin - previousWeek.focusMin;
  const changeText = t(changeMin > 0 ? 'review.focusMore' : 'review.focusLess', {
    duration: formatHours(Math.abs(changeMin)),
  });
  return (
    <GradientCard isTall>
      <View>
        <Text color="onPrimary">
          {[week.range.firstDate, week.range.lastDate]
            .map((date) => formatDate(date, 'dayMonth'))
            .join(' – ')}
        </Text>
        <Text preset="display" color="onPrimary">
          {formatHours(week.focusMin)}
        </Text>
        <Text color="onPrimary">
          {Math.abs(changeMin) < MIN_FOCUS_CHANGE_MIN ? t('review.focus') : changeText}
        </Text>
      </View>
      <Column gap={4}>
        <Caption color="onPrimary">{t('review.integrityByDay')}</Caption>
        <IntegrityBars week={week} />
      </Column>
      <Row gap={6} align="stretch" wrap>
        {WEEK_FIGURES.map((figure) => (
          <View
            key={figure}
            accessible
            style={[styles.figure, { backgroundColor: colors.onPrimaryFaint }]}
          >
            <Text preset="title" color="onPrimary" isCompact>
              {figure === 'habitPercent'
                ? formatPercent(t, week.habitPercent)
                : (week[figure] ?? NO_VALUE)}
            </Text>
            <Text preset="small" color="onPrimary" isCompact>
              {t(`review.figures.${figure}`)}
            </Text>
          </View>
        ))}
      </Row>
      <View>
        <Text preset="headline" color="onPrimary">
          Daycrest
        </Text>
        <Text preset="small" color="onPrimary">
          {t('common.disclaimer')}
        </Text>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', marginHorizontal: 2, borderRadius: 8 },
  figure: { flexGrow: 1, minWidth: '26%', padding: 8, paddingRight: 5, borderRadius: RADIUS.tile },
});
