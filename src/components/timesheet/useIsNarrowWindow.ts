import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** In a narrow window, seven 44-point day buttons fit only if they extend into the gutters. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
