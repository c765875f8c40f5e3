import { Screen } from '@/ui';

export default function Tab() {
  return <Screen title="Map" />;
}
