import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { CONTROL_HEIGHT, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate } from '../../utils/periods';
import { Calendar, type CalendarProps } from './Calendar';
import { Icon } from './Icon';
import { Text } from './Text';

/** Opens a calendar below itself, so that no date is typed in an ambiguous day and month order. */
export function DateField({
  label,
  value,
  maxDate,
  onChange,
}: CalendarProps & { label: string }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = formatDate(value);

  const toggleCalendar = () => {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  };
  const selectDate = (date: string) => {
    setIsExpanded(false);
    onChange(date);
  };

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        aria-expanded={isExpanded}
        onPress={toggleCalendar}
        style={({ pressed }) => [
          styles.frame,
          isExpanded && styles.expandedFrame,
          pressed && styles.pressed,
        ]}
      >
        <Text style={styles.value}>{text}</Text>
        <Icon name="calendar-outline" size={22} color="primary" />
      </Pressable>
      {isExpanded && (
        <Calendar value={value} maxDate={maxDate} onChange={selectDate} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
  },
  expandedFrame: { borderColor: colors.primary },
  pressed: { backgroundColor: colors.surfaceMuted },
  value: { flex: 1 },
}));
