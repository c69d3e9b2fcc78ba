import { calendarDay, tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useFormats } from '@/i18n/formats';
import { CORNER, SPACE, themedStyles, useIsCramped } from '@/theme';
import { AppText, type ColorName } from './AppText';
import { PlainView } from './Plain';

/** As on a Japanese calendar: Sunday in red and Saturday in blue. */
export const WEEKDAY_COLORS: Record<number, ColorName> = { 0: 'error', 6: 'info' };

/** A tear-off calendar leaf. It names the year only where that is not the present one. */
export function DateBlock({ date }: { date: string }) {
  const styles = useStyles();
  const format = useFormats();
  const isCramped = useIsCramped();
  const day = calendarDay(date);
  const isThisYear = useClock((now) => tokyoDate(now).startsWith(String(day.year())));
  return (
    <PlainView role="img" aria-label={format.date(date)} style={[styles.leaf, isCramped && styles.inOneLine]}>
      {!isThisYear && (
        <AppText variant="caption" color="textSecond">
          {day.year()}
        </AppText>
      )}
      <AppText variant="smallBold">{format.month(date)}</AppText>
      <AppText variant="title" style={styles.numeral}>
        {day.date()}
      </AppText>
      <AppText variant="captionBold" color={WEEKDAY_COLORS[day.day()] ?? 'textSecond'}>
        {format.weekday(date)}
      </AppText>
    </PlainView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  leaf: {
    minWidth: 56,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.thumb,
    backgroundColor: colors.fill,
  },
  inOneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  numeral: { marginTop: -SPACE.xs, marginBottom: -2 },
}));
