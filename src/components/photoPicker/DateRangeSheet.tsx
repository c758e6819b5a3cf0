import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/formatting/text';
import type { LibraryDay } from '@/services/photoImport/groupAssetsByDay';
import { useApp } from '@/stores/AppContext';
import { spacing } from '@/styles/tokens';
import type { DateRange, LocalTime } from '@/types';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MonthCalendar } from './MonthCalendar';

interface DateRangeSheetProps {
  /** Newest first; at least one has a date. */
  days: LibraryDay[];
  /** Receives the days of the range, oldest first. */
  onSelect: (days: LibraryDay[]) => void;
  onClose: () => void;
}

function getMonthStart(date: LocalTime, yearOffset = 0): LocalTime {
  return Date.UTC(new Date(date).getUTCFullYear() + yearOffset, new Date(date).getUTCMonth());
}

export function DateRangeSheet({ days, onSelect, onClose }: DateRangeSheetProps) {
  const { formatter } = useApp();
  const dates = useMemo(() => new Set(days.flatMap((day) => day.date ?? [])), [days]);
  const months = useMemo(
    () => [...new Set([...dates].map((date) => getMonthStart(date)))],
    [dates],
  );
  const [month, setMonth] = useState(months[0]!);
  const [range, setRange] = useState<DateRange | null>(null);

  const rangeDays = days.filter(
    ({ date }) => range !== null && date !== null && date >= range.start && date <= range.end,
  );
  const photoCount = rangeDays.reduce((sum, day) => sum + day.assets.length, 0);

  function handlePressDate(date: LocalTime) {
    const isSecondDate = range !== null && range.start === range.end;
    const otherDate = isSecondDate ? range.start : date;
    setRange({ start: Math.min(date, otherDate), end: Math.max(date, otherDate) });
  }

  // The arrows skip months without photos.
  const earlierMonths = months.filter((candidate) => candidate < month);
  const laterMonths = months.filter((candidate) => candidate > month).reverse();
  const monthOfPreviousYear =
    earlierMonths.find((candidate) => candidate <= getMonthStart(month, -1)) ??
    earlierMonths.at(-1);
  const monthOfNextYear =
    laterMonths.find((candidate) => candidate >= getMonthStart(month, 1)) ?? laterMonths.at(-1);

  function getArrowProps(target: LocalTime | undefined) {
    return {
      variant: 'plain' as const,
      disabled: target === undefined,
      onPress: () => setMonth(target ?? month),
    };
  }

  return (
    <Sheet
      title="When was your trip?"
      description={
        range ? formatter.formatDateRange(range, 'longYear') : 'Tap the first day, then the last.'
      }
      onClose={onClose}
      closeLabel="Cancel"
    >
      <View style={styles.monthBar}>
        <IconButton
          icon="chevron-double-left"
          label="A year earlier"
          {...getArrowProps(monthOfPreviousYear)}
        />
        <IconButton
          icon="chevron-left"
          label="Earlier month"
          {...getArrowProps(earlierMonths[0])}
        />
        <Text aria-live="polite" variant="row" style={styles.monthName}>
          {formatter.formatDate(month, 'month')}
        </Text>
        <IconButton icon="chevron-right" label="Later month" {...getArrowProps(laterMonths[0])} />
        <IconButton
          icon="chevron-double-right"
          label="A year later"
          {...getArrowProps(monthOfNextYear)}
        />
      </View>
      <MonthCalendar
        month={month}
        datesWithPhotos={dates}
        range={range}
        onPressDate={handlePressDate}
      />
      <Button
        label={
          range && photoCount === 0
            ? 'No photos on these days'
            : `Select ${range ? formatCount(photoCount, 'photo') : 'photos'}`
        }
        disabled={photoCount === 0}
        onPress={() => onSelect([...rangeDays].reverse())}
        style={styles.confirmButton}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
  monthName: { flex: 1, textAlign: 'center' },
  confirmButton: { marginVertical: -spacing.sm },
});
