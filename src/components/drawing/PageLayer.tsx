import {
  Canvas,
  createPicture,
  Group,
  Picture,
  type SkImage,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useDisposal } from '../../hooks/drawing/useDisposal';
import { paintPaper } from '../../services/drawing/paintPaper';
import { paintTextBox, type Fonts } from '../../services/drawing/paintText';
import type { Drawing, Rect, TextBox } from '../../types/drawing';
import type { Size } from '../../types/image';
import { InkLayer } from './InkLayer';

type PageLayerProps = {
  drawing: Drawing;
  photo: SkImage | null;
  fonts: Fonts;
  fitScale: number;
  zoom: number;
  visibleRect: Rect;
  isMoving: boolean;
  liveTransform: SharedValue<Transforms3d>;
};

/** Everything that is finished. It has its own canvas, which a pen move does not redraw. */
export const PageLayer = memo(function PageLayer({
  drawing: { page, background, strokes, textBoxes },
  photo,
  fonts,
  fitScale,
  zoom,
  visibleRect,
  isMoving,
  liveTransform,
}: PageLayerProps): ReactNode {
  const paper = useMemo(
    () => createPicture((canvas) => paintPaper(canvas, { page, background }, photo)),
    [page, background, photo],
  );
  useDisposal(paper);
  const pageRect = { x: 0, y: 0, ...page };
  const isZoomed = zoom > 1;

  // Zoomed ink is painted for the visible area. During a pinch, the whole page's ink surrounds it.
  // A Group with `invertClip` needs a `clip`, or Skia restores the page transform too early.
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Group transform={liveTransform}>
        <Picture picture={paper} />
        <Group clip={isZoomed ? visibleRect : pageRect} invertClip={isZoomed}>
          <InkLayer
            strokes={strokes}
            region={pageRect}
            scale={fitScale}
            isVisible={!isZoomed || isMoving}
          />
        </Group>
        {isZoomed && (
          <InkLayer strokes={strokes} region={visibleRect} scale={fitScale * zoom} isVisible />
        )}
        {textBoxes.map((box) => (
          <TextBoxPicture key={box.id} box={box} page={page} fonts={fonts} />
        ))}
      </Group>
    </Canvas>
  );
});

function TextBoxPicture({
  box,
  page,
  fonts,
}: {
  box: TextBox;
  page: Size;
  fonts: Fonts;
}): ReactNode {
  const picture = useMemo(
    () => createPicture((canvas) => paintTextBox(canvas, box, page, fonts)),
    [box, page, fonts],
  );
  useDisposal(picture);
  return <Picture picture={picture} />;
}
