import { DeleteAccountPage } from '@/features/accounts';
import { forgetUnfinishedPost } from '@/features/listings';
import { eraseDeviceWork } from '@/features/outbox';

async function eraseFromDevice(accountId: string) {
  forgetUnfinishedPost(accountId);
  await eraseDeviceWork(accountId);
}

export default function DeleteAccount() {
  return <DeleteAccountPage eraseFromDevice={eraseFromDevice} />;
}
