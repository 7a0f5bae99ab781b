import { BusyButton } from '@Components/BusyButton';
import { IconButton } from '@Components/Button';
import { ListCard } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { ListRow } from '@Components/ListRow';
import { ScreenBody, ScreenFrame } from '@Components/Screen';
import { Row } from '@Components/Stack';
import { Text } from '@Components/Text';
import { CATEGORIES } from '@Constants/categories';
import { RADIUS } from '@Constants/layout';
import { useAppContext, useFormatter, useTheme, useTranslate } from '@Contexts/contexts';
import { useQuery, useToday } from '@Hooks/useQuery';
import { formatSigned } from '@Locales/formatSigned';
import { joinDetails } from '@Locales/joinDetails';
import { useNavigation } from '@react-navigation/native';
import { describeExperimentProgress } from '@Screens/Experiments/describeProgress';
import { shareWeekImage } from '@UseCases/Data/shareFiles';
import { findRunningExperiment } from '@UseCases/Experiments/readExperiments';
import {
  getInitialWeeksAgo,
  readWeeklyReview,
  type WeeklyReview,
} from '@UseCases/Insights/readWeeklyReview';
import type { TFunction } from 'i18next';
import { useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';

import { WEEK_FIGURES, WeekCard } from './Components/WeekCard';

function Highlights({ review }: { review: WeeklyReview }) {
  const { week, finishedDays, previousWeek, bestDaySleepMin } = review;
  const t = useTranslate();
  const formatter = useFormatter();
  const experimentView = useQuery(findRunningExperiment);
  const isCurrentWeek = useToday() <= week.range.lastDate;
  const { bestDay } = week;
  const changes = joinDetails(
    WEEK_FIGURES.map((figure) => {
      const [current, previous] = [finishedDays[figure], previousWeek[figure]];
      return (
        current !== null &&
        previous !== null &&
        `${t(`review.figures.${figure}`)}\u00A0${formatSigned(current - previous)}`
      );
    }),
  );
  return (
    <ListCard>
      {bestDay && (
        <ListRow
          category={CATEGORIES.review}
          title={t('review.bestDay', { day: formatter.formatDate(bestDay.date, 'weekday') })}
          subtitle={joinDetails([
            `${t('metrics.integrity')} ${bestDay.integrity}`,
            bestDaySleepMin !== null &&
              `${t('metrics.sleepMin')} ${formatter.formatDuration(bestDaySleepMin)}`,
          ])}
        />
      )}
      <ListRow
        category={{ icon: 'swap-vertical', tone: 'sky' }}
        title={t('review.change')}
        subtitle={changes || t('review.noComparison')}
      />
      {isCurrentWeek && experimentView && (
        <ListRow
          category={CATEGORIES.experiments}
          title={experimentView.experiment.change}
          subtitle={joinDetails([
            t('experiments.one'),
            describeExperimentProgress(t, formatter, experimentView),
          ])}
        />
      )}
    </ListCard>
  );
}

function describeWeek(t: TFunction, weeksAgo: number): string {
  if (weeksAgo > 1) return t('review.weeksAgo', { count: weeksAgo });
  return t(weeksAgo === 0 ? 'review.thisWeek' : 'review.lastWeek');
}

function WeeklyReviewBody() {
  const t = useTranslate();
  const navigation = useNavigation();
  const context = useAppContext();
  const [weeksAgo, setWeeksAgo] = useState(useQuery(getInitialWeeksAgo));
  const review = useQuery(readWeeklyReview, useDeferredValue(weeksAgo));
  const cardRef = useRef<View>(null);
  const { colors } = useTheme();
  const { hasData } = review.week;
  const checkInAction = {
    label: t('checkIn.start'),
    onPress: () => navigation.navigate('CheckIn'),
  };
  return (
    <ScreenBody
      footer={
        hasData && (
          <BusyButton
            icon="share-outline"
            label={t('review.share')}
            onPress={() => shareWeekImage(context, cardRef)}
          />
        )
      }
    >
      <Row justify="space-between">
        <IconButton
          isFilled
          icon="chevron-back"
          label={t('review.previousWeek')}
          disabled={!review.hasEarlierWeek}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <Text preset="label" aria-live="polite">
          {describeWeek(t, weeksAgo)}
        </Text>
        <IconButton
          isFilled
          icon="chevron-forward"
          label={t('review.nextWeek')}
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      {hasData ? (
        <>
          <View
            ref={cardRef}
            collapsable={false}
            style={{ backgroundColor: colors.background, borderRadius: RADIUS.sheet }}
          >
            <WeekCard review={review} />
          </View>
          <Highlights review={review} />
        </>
      ) : (
        <EmptyState
          category={CATEGORIES.review}
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
          action={weeksAgo === 0 ? checkInAction : undefined}
        />
      )}
    </ScreenBody>
  );
}

export function WeeklyReviewScreen() {
  const t = useTranslate();
  return (
    <ScreenFrame title={t('review.title')}>
      <WeeklyReviewBody />
    </ScreenFrame>
  );
}
