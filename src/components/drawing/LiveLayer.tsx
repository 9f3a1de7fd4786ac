import { Canvas, Circle, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HIGHLIGHTER_OPACITY, INK_COLOR_VALUES, SELECTION_COLORS } from '../../config/drawing';
import type { DrawingEditorModel } from '../../hooks/drawing/useDrawingEditor';
import type { Rect } from '../../types/drawing';
import { inflateRect } from '../../utils/drawing/geometry';
import { getHandlePosition } from '../../utils/drawing/textBoxDrags';

// In dp.
const FRAME_MARGIN = 3;
const FRAME_WIDTH = 2;
const HANDLE_RADIUS = 8;

/** The stroke in progress, the eraser's disc and the selection, above the page. */
export function LiveLayer({ editor }: { editor: DrawingEditorModel }): ReactNode {
  const { drawing, tools, textTool, viewport, livePath } = editor;

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Group transform={viewport.liveTransform}>
        <Group clip={{ x: 0, y: 0, ...drawing.page }}>
          <Path
            path={livePath}
            color={
              tools.tool === 'eraser' ? SELECTION_COLORS.eraser : INK_COLOR_VALUES[tools.color]
            }
            opacity={tools.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1}
          />
        </Group>
        {textTool.selection && (
          <SelectionFrame
            rect={textTool.selection.rect}
            scale={viewport.transform.scale}
            hasHandle={!textTool.isTyping}
          />
        )}
      </Group>
    </Canvas>
  );
}

type SelectionFrameProps = { rect: Rect; scale: number; hasHandle: boolean };

function SelectionFrame({ rect, scale, hasHandle }: SelectionFrameProps): ReactNode {
  const frame = { ...inflateRect(rect, FRAME_MARGIN / scale), r: (2 * FRAME_MARGIN) / scale };
  const handle = getHandlePosition(rect, scale);
  const lineWidth = FRAME_WIDTH / scale;
  const { frame: frameColor, halo: haloColor } = SELECTION_COLORS;

  return (
    <>
      <RoundedRect {...frame} style="stroke" strokeWidth={2 * lineWidth} color={haloColor} />
      <RoundedRect {...frame} style="stroke" strokeWidth={lineWidth} color={frameColor} />
      {hasHandle && (
        <>
          <Circle c={handle} r={HANDLE_RADIUS / scale + lineWidth} color={haloColor} />
          <Circle c={handle} r={HANDLE_RADIUS / scale} color={frameColor} />
        </>
      )}
    </>
  );
}
