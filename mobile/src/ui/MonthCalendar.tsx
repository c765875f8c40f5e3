import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { typefaces, usePalette, useScheme } from '@/theme';
import { IconButton } from './Button';
import { Text } from './Text';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** The library's own header is a slider with no name or value, and its arrows have no labels. */
function MonthHeader({
  month,
  addMonth,
}: {
  month: { toString: (pattern: string) => string };
  addMonth: (by: number) => void;
}) {
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton icon="chevron-back" label="Previous month" tone="action" onPress={() => addMonth(-1)} />
        <Text strong className="flex-1 text-center">
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" tone="action" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((day) => (
          <Text key={day} variant="caption" tone="second" className="flex-1 text-center">
            {day}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A day fills its column and is 44 points high. */
const DAY_TARGETS = {
  'stylesheet.day.basic': {
    base: { width: '100%', minWidth: 36, height: 44, paddingTop: 6, alignItems: 'center' },
  },
};

/** react-native-calendars in the app's look. */
export function MonthCalendar(props: ComponentProps<typeof Calendar>) {
  const palette = usePalette();
  return (
    <Calendar
      // It reads its theme once.
      key={useScheme()}
      hideExtraDays
      customHeader={MonthHeader}
      theme={{
        calendarBackground: palette.card,
        dayTextColor: palette.ink,
        textDisabledColor: palette.faint,
        todayTextColor: palette['action-ink'],
        selectedDayBackgroundColor: palette.action,
        selectedDayTextColor: palette.white,
        textDayFontFamily: typefaces.regular,
        weekVerticalMargin: 0,
        ...DAY_TARGETS,
      }}
      {...props}
    />
  );
}
