import { invalid } from '../../platform/http/refusals';
import { flagInText } from '../screening';

/** Short public text has no review of its own, so what would be held is refused. */
export function refuseFlagged(field: string, text: string) {
  const flag = flagInText(text);
  if (flag) throw invalid({ [field]: `${flag} Choose other words` });
}
