import type { GrowLog, GrowStage } from '@market/contract';

export const STAGE_WORDS: Record<GrowStage, string> = {
  planted: 'Planted',
  sprouted: 'Sprouted',
  growing: 'Growing',
  flowering: 'Flowering',
  harvest_ready: 'Ready to harvest',
};

export const whoGrows = ({ grower, owner }: GrowLog, viewerId: string) =>
  grower.id === viewerId
    ? `You grow here · Owner: ${owner?.displayName ?? 'Deleted user'}`
    : `${grower.displayName} grows on your plot`;
