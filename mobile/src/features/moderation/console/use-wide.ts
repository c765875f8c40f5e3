import { useWindowDimensions } from 'react-native';

/** Whether there is room for the console's sidebar and columns. */
export const useWide = () => useWindowDimensions().width >= 1100;
