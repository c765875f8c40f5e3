import { invalidate } from '@/api';
import { useOnConnect, useServerEvent } from '@/socket';
import { CLAIM_READS } from '../wording';

const refresh = () => invalidate(...CLAIM_READS);

export function ClaimWatcher() {
  useServerEvent('claim.updated', refresh);
  useOnConnect(refresh);
  return null;
}
