import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';
import type { DateRange, LocalTime } from '@/types';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The most that a month can touch. A constant count keeps the sheet's height still. */
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  /** The first day of the month. */
  month: LocalTime;
  datesWithPhotos: ReadonlySet<LocalTime>;
  range: DateRange | null;
  onPressDate: (date: LocalTime) => void;
}

export function MonthCalendar({ month, datesWithPhotos, range, onPressDate }: MonthCalendarProps) {
  const { formatter, services } = useApp();
  const { firstWeekday } = services.device.locale;
  const leadingDayCount = (new Date(month).getUTCDay() - firstWeekday + daysInWeek) % daysInWeek;
  const dates = Array.from(
    { length: WEEK_COUNT * daysInWeek },
    (_, index) => month + (index - leadingDayCount) * millisecondsInDay,
  );

  function renderDate(date: LocalTime) {
    if (new Date(date).getUTCMonth() !== new Date(month).getUTCMonth()) {
      return <View key={date} style={styles.cell} />;
    }
    const hasPhotos = datesWithPhotos.has(date);
    const isEndpoint = date === range?.start || date === range?.end;
    const isInRange = range !== null && date >= range.start && date <= range.end;
    const label = formatter.formatDate(date, 'longYear');
    return (
      <Touchable
        key={date}
        aria-label={hasPhotos ? `${label}, has photos` : label}
        aria-selected={isInRange}
        onPress={() => onPressDate(date)}
        style={[
          styles.cell,
          isInRange && styles.rangeCell,
          date === range?.start && styles.rangeStart,
          date === range?.end && styles.rangeEnd,
        ]}
      >
        <View style={[styles.day, isEndpoint && styles.endpoint]}>
          <Text
            variant={hasPhotos ? 'bodyStrong' : 'body'}
            color={isEndpoint ? 'textInverse' : hasPhotos ? 'text' : 'textSecondary'}
          >
            {new Date(date).getUTCDate()}
          </Text>
          {hasPhotos && !isEndpoint && <View style={styles.photoDot} />}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      {dates.slice(0, daysInWeek).map((date) => (
        <Text
          key={`weekday-${date}`}
          aria-hidden
          variant="label"
          color="textTertiary"
          style={styles.weekday}
        >
          {formatter.formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
      {dates.map(renderDate)}
    </View>
  );
}

/** Slightly below a seventh, so that rounding never wraps the last column. */
const COLUMN_WIDTH = '14.28%';

const styles = StyleSheet.create({
  // The negative margin gives each column 44 points on a screen 320 points wide.
  calendar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginHorizontal: -15 },
  weekday: { width: COLUMN_WIDTH, textAlign: 'center', marginBottom: spacing.xs },
  cell: { width: COLUMN_WIDTH, minWidth: 0, height: sizes.touchTarget },
  rangeCell: { backgroundColor: colors.accentContainer },
  rangeStart: { borderTopLeftRadius: radii.card, borderBottomLeftRadius: radii.card },
  rangeEnd: { borderTopRightRadius: radii.card, borderBottomRightRadius: radii.card },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  endpoint: { backgroundColor: colors.accent },
  photoDot: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
