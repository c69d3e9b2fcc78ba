import { addDays, calendarDay, daysBetween } from '@domain/time';
import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useWording } from '@/hooks/useSearch';
import type { ResultsPage } from '@/hooks/useSearchResults';
import { CORNER, SPACE, themedStyles } from '@/theme';
import type { Wording } from '@/utils/search/filter';
import { singleDay } from '@/utils/search/rangeFilters';
import { apiQueryOf, countLabel } from '@/utils/search/search';
import { AppText, Inline, Rail, Tappable, WEEKDAY_COLORS } from '../common';
import type { SearchControl } from './OptionChips';

const DAYS_SHOWN = 8 * 7;

/** Each day's count is by every filter but the dates, so it is what a tap on that day gives. */
export function WeekStrip({ page, search, onChange }: SearchControl & { page: ResultsPage | undefined }) {
  const wording = useWording();
  const { today } = wording;
  const { dateFrom, dateTo } = apiQueryOf(search, today);
  const isChosen = (date: string) =>
    !!(dateFrom ?? dateTo) && date >= (dateFrom ?? date) && date <= (dateTo ?? date);

  // A day chosen elsewhere is brought into view. One that was pressed here is in view already.
  const rail = useRef<ScrollView>(null);
  const pressed = useRef<string>(undefined);
  const [stripWidth, setStripWidth] = useState(0);
  useEffect(() => {
    const index = dateFrom ? daysBetween(today, dateFrom) : 0;
    if (dateFrom && dateFrom !== pressed.current && index < DAYS_SHOWN)
      rail.current?.scrollTo({ x: (Math.max(0, index - 2) * stripWidth) / DAYS_SHOWN, animated: false });
  }, [dateFrom, today, stripWidth]);

  function toggle(date: string) {
    pressed.current = date;
    onChange(singleDay(dateFrom === date && dateTo === date ? undefined : date));
  }

  return (
    <Rail ref={rail}>
      <View onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}>
        <Inline gap="xs">
          {Array.from({ length: DAYS_SHOWN }, (_, index) => addDays(today, index)).map((date) => (
            <Day
              key={date}
              date={date}
              wording={wording}
              count={page && (page.dayCounts?.[date] ?? 0)}
              isHoliday={!!page?.holidays?.includes(date)}
              isChosen={isChosen(date)}
              onPress={() => toggle(date)}
            />
          ))}
        </Inline>
      </View>
    </Rail>
  );
}

interface DayProps {
  date: string;
  wording: Wording;
  /** Undefined until the first results come. */
  count: number | undefined;
  isHoliday: boolean;
  isChosen: boolean;
  onPress: () => void;
}

function Day({ date, wording, count, isHoliday, isChosen, onPress }: DayProps) {
  const { t, format, today } = wording;
  const styles = useStyles();
  const day = calendarDay(date);
  const namesMonth = date === today || day.date() === 1;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={format.joined(
        format.day(date),
        isHoliday && t('search.publicHoliday'),
        count !== undefined && countLabel('events', count, wording),
      )}
      onPress={onPress}
      style={[styles.day, isChosen && styles.chosen]}
    >
      <AppText
        variant="captionBold"
        color={isHoliday ? 'error' : (WEEKDAY_COLORS[day.day()] ?? 'textSecond')}
      >
        {format.weekday(date)}
        {isHoliday && t('search.holidayMark')}
      </AppText>
      <AppText variant="heading" color={count === 0 ? 'textSecond' : 'text'}>
        {day.format(namesMonth ? 'M/D' : 'D')}
      </AppText>
      <AppText variant={count ? 'captionBold' : 'caption'} color={count ? 'brandText' : 'textSecond'}>
        {count ? t('search.dayCount', { count }) : '–'}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  day: {
    minWidth: 46,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
}));
