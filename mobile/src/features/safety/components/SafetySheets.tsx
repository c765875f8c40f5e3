import { useEffect } from 'react';
import { closeSafetySheet, useSafetySheet } from '../sheets';
import { BlockSheet } from './BlockSheet';
import { ReportFlow } from './ReportFlow';

export function SafetySheets() {
  const open = useSafetySheet((state) => state.open);
  useEffect(() => closeSafetySheet, []);
  if (!open) return null;
  return open.sheet === 'report' ? (
    <ReportFlow subject={open.subject} />
  ) : (
    <BlockSheet subject={open.subject} />
  );
}
