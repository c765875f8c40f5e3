import type { ReportableType } from '@market/contract';
import { create } from 'zustand';

/** Something that can be reported, and the person behind it. */
export interface SafetySubject {
  targetType: ReportableType;
  targetId: string;
  userId: string;
  userName: string;
}

/** Held above the screens, so that a half-written report outlives the listing or request that it is about. */
export const useSafetySheet = create<{ open?: { sheet: 'report' | 'block'; subject: SafetySubject } }>(
  () => ({}),
);

export const startReport = (subject: SafetySubject) =>
  useSafetySheet.setState({ open: { sheet: 'report', subject } });
export const startBlock = (subject: SafetySubject) =>
  useSafetySheet.setState({ open: { sheet: 'block', subject } });
export const closeSafetySheet = () => useSafetySheet.setState({ open: undefined });
