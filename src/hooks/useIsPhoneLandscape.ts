import { useWindowDimensions } from 'react-native';

const MIN_TABLET_HEIGHT = 500;

/** True in a wide window that is too low to stack controls under the content. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_TABLET_HEIGHT;
}
