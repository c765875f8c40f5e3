import { printAsync } from 'expo-print';

/** iOS rejects when its print sheet is closed without printing, which is no failure. */
export const printPage = (html: string): Promise<void> =>
  printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
