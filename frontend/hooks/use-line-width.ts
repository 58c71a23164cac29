import { useWindowDimensions } from 'react-native';

/** The screen's width in points of ordinary text: at 200%, half as much fits on a line. */
function useLineWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** A small phone, or somewhat larger text: a line has no room for extras. */
export const useNarrowLine = () => useLineWidth() < 360;

/** So few letters fit on a line that the words need all of it. */
export const useLargeText = () => useLineWidth() < 270;
