import type { GardenTask } from '@market/contract';
import type { ColorRole } from '@/theme';

export const TASK_LOOKS: Record<GardenTask, { label: string; color: ColorRole }> = {
  start_indoors: { label: 'Start indoors', color: 'action-ink' },
  plant_out: { label: 'Plant out', color: 'success-ink' },
  harvest: { label: 'Harvest', color: 'warning-ink' },
};
