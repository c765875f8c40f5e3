import { GARDEN_TASKS, gardenWorkIn, type PlannedCrop } from '@market/contract';
import { eachDayOfInterval, endOfMonth, parseISO } from 'date-fns';
import { View } from 'react-native';
import { dayOf } from '@/lib';
import { usePalette } from '@/theme';
import { Card, MonthCalendar, Text } from '@/ui';
import { TASK_LOOKS } from '../tasks';

interface Props {
  crops: PlannedCrop[];
  /** A month (YYYY-MM), or one day in it. */
  period: string;
  onChange: (period: string) => void;
}

export function PlantingCalendar({ crops, period, onChange }: Props) {
  const palette = usePalette();
  const month = period.slice(0, 7);
  const start = parseISO(month);
  const marks = eachDayOfInterval({ start, end: endOfMonth(start) }).map((date) => {
    const day = dayOf(date);
    const work = gardenWorkIn(crops, day);
    const dots = GARDEN_TASKS.filter((task) => work.some((job) => job.task === task)).map((task) => ({
      key: task,
      color: palette[TASK_LOOKS[task].color],
      selectedDotColor: palette.white,
    }));
    return [day, { dots, selected: day === period }];
  });

  return (
    <Card flush className="gap-2 pb-3">
      <MonthCalendar
        current={`${month}-01`}
        markingType="multi-dot"
        markedDates={Object.fromEntries(marks)}
        onMonthChange={({ dateString }) => onChange(dateString.slice(0, 7))}
        onDayPress={({ dateString }) => onChange(dateString === period ? month : dateString)}
      />
      <View className="flex-row flex-wrap justify-center gap-x-4 px-4">
        {Object.values(TASK_LOOKS).map(({ label, color }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[color] }} />
            <Text variant="note" tone="second">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
