import { Skia, type SkSurface } from '@shopify/react-native-skia';

import type { Size } from '../../types/image';

/** A CPU surface: its images can be drawn on any thread, unlike those of `MakeOffscreen`. */
export function createSurface({ width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a surface of ${width} x ${height} px`);
  }
  return surface;
}
