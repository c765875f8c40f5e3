import { GARDEN_TASKS, gardenWorkIn, type GardenWindow, type PlannedCrop } from '@market/contract';
import { format, parseISO } from 'date-fns';
import { dayOf } from '@/lib';
import { Row, RowGroup, Section, Text } from '@/ui';
import { TASK_LOOKS } from '../tasks';

export const monthAndDay = (day: string) => format(parseISO(day), 'MMM d');

const spanOf = ({ season, from, to }: GardenWindow) =>
  season === 'all_year' ? 'All year' : `${monthAndDay(from)} – ${monthAndDay(to)}`;

function titleOf(period: string) {
  if (period === dayOf().slice(0, 7)) return 'This month';
  return period.length > 7 ? `On ${monthAndDay(period)}` : `In ${format(parseISO(period), 'MMMM')}`;
}

/** The jobs of a month (YYYY-MM) or a day, by task. */
export function GardenWork({ crops, period }: { crops: PlannedCrop[]; period: string }) {
  const work = gardenWorkIn(crops, period);
  return (
    <Section title={titleOf(period)}>
      {work.length === 0 && (
        <Text tone="second">Nothing to sow or pick. Turn the calendar to see what is ahead.</Text>
      )}
      {GARDEN_TASKS.filter((task) => work.some((job) => job.task === task)).map((task) => (
        <RowGroup key={task} title={TASK_LOOKS[task].label}>
          {work
            .filter((job) => job.task === task)
            .map((job) => (
              <Row
                key={job.name + job.season}
                label={job.name}
                detail={job.note ?? undefined}
                value={spanOf(job)}
              />
            ))}
        </RowGroup>
      ))}
    </Section>
  );
}
