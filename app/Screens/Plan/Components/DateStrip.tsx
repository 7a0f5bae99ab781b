import { commonStyles } from '@Components/commonStyles';
import { Caption, Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { useFormatter, useTheme } from '@Contexts/contexts';
import { getPlanRange } from '@Domain/Plan/block';
import { listDates, type LocalDate, parseLocalDate } from '@Domain/Time/localDate';
import { clamp } from 'es-toolkit';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useWasShown } from '../hooks/useWasShown';

const VISIBLE_DAY_COUNT = 7;

interface DayButtonProps {
  date: LocalDate;
  width: number;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

const DayButton = memo(function DayButton({
  date,
  width,
  isToday,
  isSelected,
  onSelect,
}: DayButtonProps) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'full')}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.day, { width }]}
    >
      <Caption preset="small" color={isToday ? 'link' : 'secondary'} isCompact>
        {formatDate(date, 'shortWeekday')}
      </Caption>
      <View
        style={[
          styles.number,
          commonStyles.centered,
          isToday && { borderColor: colors.selectedDate },
          isSelected && { backgroundColor: colors.selectedDate },
        ]}
      >
        <Text preset="headline" color={isSelected ? 'onPrimary' : 'text'} isCompact>
          {parseLocalDate(date).getDate()}
        </Text>
      </View>
    </Touchable>
  );
});

interface DateStripProps {
  today: LocalDate;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DateStrip({ today, selectedDate, onSelect }: DateStripProps) {
  const dayWidth = useWindowDimensions().width / VISIBLE_DAY_COUNT;
  const scrollRef = useRef<ScrollView>(null);
  const wasShown = useWasShown();
  const dates = listDates(getPlanRange(today));
  const firstVisibleIndex = clamp(
    dates.indexOf(selectedDate) - 3,
    0,
    dates.length - VISIBLE_DAY_COUNT,
  );
  const x = firstVisibleIndex * dayWidth;
  const previousX = useRef(x);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x, animated: x !== previousX.current });
    previousX.current = x;
  }, [x, wasShown]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x, animated: false })}
    >
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          width={dayWidth}
          isToday={date === today}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  day: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  number: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
