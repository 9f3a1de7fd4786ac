import { Image } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { useDisposal } from '../../hooks/drawing/useDisposal';
import { InkRaster } from '../../services/drawing/InkRaster';
import type { Rect, Stroke } from '../../types/drawing';

type InkLayerProps = {
  strokes: readonly Stroke[];
  /** In page units. */
  region: Rect;
  /** The dp per page unit at which the ink is sharp. */
  scale: number;
  /** A hidden layer keeps its pixels and catches up with `strokes` when it is shown. */
  isVisible: boolean;
};

export function InkLayer({ strokes, region, scale, isVisible }: InkLayerProps): ReactNode {
  const { x, y, width, height } = region;
  const raster = useMemo(
    () => new InkRaster({ x, y, width, height }, scale * PixelRatio.get()),
    [x, y, width, height, scale],
  );
  const image = useMemo(
    () => (isVisible ? raster.render(strokes) : null),
    [raster, strokes, isVisible],
  );
  useDisposal(raster);
  useDisposal(image);

  return image && <Image image={image} rect={raster.region} fit="fill" />;
}
