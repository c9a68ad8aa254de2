import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 760;

/** False on phones whose height leaves no space for large illustrations. */
export function useIsTallScreen(): boolean {
  return useWindowDimensions().height >= MIN_TALL_HEIGHT;
}
