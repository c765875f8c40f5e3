import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistIn, preferenceStore } from '@/storage';

/** Single-key shortcuts can be turned off, since speech input sets them off by accident. */
export const useKeysOn = create(persist(() => ({ on: true }), persistIn(preferenceStore, 'staff-keys', 1)));
