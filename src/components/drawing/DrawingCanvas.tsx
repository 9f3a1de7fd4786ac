import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, spacing } from '../../config/tokens';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { DrawingEditorModel } from '../../hooks/drawing/useDrawingEditor';
import type { DrawingAssets } from '../../services/drawing/render';
import { LiveLayer } from './LiveLayer';
import { PageLayer } from './PageLayer';
import { ViewportControls } from './ViewportControls';

type DrawingCanvasProps = DrawingAssets & { editor: DrawingEditorModel };

export function DrawingCanvas({ editor, photo, fonts }: DrawingCanvasProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drawing, viewport, textTool } = editor;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const translateY = -getKeyboardOverlap(editor, keyboardHeight);
  const keyboardAvoidingStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(translateY, { duration: ANIMATION_DURATION_MS }) }],
  }));
  const label = t('drawing.canvasLabel', {
    paper: t(`drawing.paper.${drawing.background}`),
    strokes: t('drawing.strokeCount', { count: drawing.strokes.length }),
    texts: t('drawing.textCount', { count: drawing.textBoxes.length }),
  });

  return (
    <View style={styles.backdrop}>
      <GestureDetector gesture={editor.gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={viewport.onLayout}
          style={StyleSheet.absoluteFill}
          testID="drawing-canvas"
        >
          {viewport.canvasSize.width > 0 && (
            <Animated.View style={[styles.layers, keyboardAvoidingStyle]}>
              <PageLayer
                drawing={drawing}
                photo={photo}
                fonts={fonts}
                fitScale={viewport.fitScale}
                zoom={viewport.zoom}
                visibleRect={viewport.visibleRect}
                isMoving={viewport.isMoving}
                liveTransform={viewport.liveTransform}
              />
              <LiveLayer editor={editor} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {!textTool.isTyping && <ViewportControls editor={editor} />}
    </View>
  );
}

/** Returns how far the page must rise, in dp, to keep the text being typed above the keyboard. */
function getKeyboardOverlap(
  { textTool, viewport: { transform, canvasSize } }: DrawingEditorModel,
  keyboardHeight: number,
): number {
  if (!textTool.selection || !textTool.isTyping) {
    return 0;
  }
  const { y, height } = textTool.selection.rect;
  const top = y * transform.scale + transform.offset.y;
  const overlap = top + height * transform.scale - (canvasSize.height - keyboardHeight);
  return Math.max(0, Math.min(overlap + spacing.xxl, top - spacing.sm));
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  layers: { flex: 1, pointerEvents: 'none' },
}));
