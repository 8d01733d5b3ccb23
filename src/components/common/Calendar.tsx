import {
  addDays,
  addMonths,
  eachDayOfInterval,
  eachWeekOfInterval,
  endOfMonth,
  format,
  isSameMonth,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatIsoDate } from '../../utils/periods';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Dates are ISO 8601 strings such as "2026-12-31". */
export interface CalendarProps {
  value: string;
  maxDate: string;
  onChange: (date: string) => void;
}

function listWeekDays(weekStart: Date): Date[] {
  return eachDayOfInterval({ start: weekStart, end: addDays(weekStart, 6) });
}

export function Calendar(props: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(parseISO(props.value)));
  const nextMonth = addMonths(month, 1);
  const weekStarts = eachWeekOfInterval({
    start: month,
    end: endOfMonth(month),
  });
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text
          aria-live="polite"
          variant="bodyStrong"
          align="center"
          style={styles.cell}
        >
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          isDisabled={formatIsoDate(nextMonth) > props.maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekDays(startOfWeek(month)).map(day => (
          <Text
            key={day.getDay()}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {format(day, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weekStarts.map(weekStart => (
        <View key={weekStart.getTime()} style={styles.row}>
          {listWeekDays(weekStart).map(day => (
            <View key={day.getDay()} style={styles.cell}>
              {isSameMonth(day, month) && <DayButton {...props} day={day} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function DayButton({
  day,
  value,
  maxDate,
  onChange,
}: CalendarProps & { day: Date }) {
  const styles = useStyles();
  const date = formatIsoDate(day);
  const isSelected = date === value;
  return (
    <Pressable
      role="radio"
      aria-label={format(day, 'd MMMM yyyy')}
      aria-checked={isSelected}
      disabled={date > maxDate}
      onPress={() => onChange(date)}
      style={({ pressed }) => [
        styles.day,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Text
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {day.getDate()}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven touch targets need more than a sheet's padded width at 320 dp.
  calendar: { marginHorizontal: -spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primary },
}));
