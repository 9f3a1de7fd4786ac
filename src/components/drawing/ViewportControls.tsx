import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { radius, spacing } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { DrawingEditorModel } from '../../hooks/drawing/useDrawingEditor';
import { MAX_ZOOM, MIN_ZOOM, stepZoom } from '../../utils/zoom';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const PAN_BUTTONS = [
  { name: 'left', icon: 'chevron-back', direction: { x: -1, y: 0 } },
  { name: 'up', icon: 'chevron-up', direction: { x: 0, y: -1 } },
  { name: 'down', icon: 'chevron-down', direction: { x: 0, y: 1 } },
  { name: 'right', icon: 'chevron-forward', direction: { x: 1, y: 0 } },
] as const;

/** The buttons that replace a pinch, beside a hint for the current tool. */
export function ViewportControls({ editor }: { editor: DrawingEditorModel }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const { viewport, tools, textTool } = editor;
  const isZoomed = viewport.zoom > MIN_ZOOM;

  function changeZoom(direction: 1 | -1): void {
    const level = stepZoom(viewport.zoom, direction);
    viewport.setZoom(level);
    AccessibilityInfo.announceForAccessibility(t('viewer.zoomLevel', { level }));
  }

  function getHint(): string | null {
    if (isLargeText) {
      // The toolbar has no room for its labels.
      return t(`drawing.tools.${tools.tool}`);
    }
    if (tools.tool === 'text') {
      return t(textTool.selection ? 'drawing.hints.selection' : 'drawing.hints.text');
    }
    return tools.tool === 'eraser' ? t('drawing.hints.eraser') : null;
  }

  return (
    <>
      {editor.isStylusOnly && (
        <View style={[styles.buttons, styles.fingerButton]}>
          <IconButton
            icon="hand-left-outline"
            label={t('drawing.allowFingers')}
            onPress={editor.allowFingers}
            testID="drawing-allow-fingers"
          />
        </View>
      )}
      <View style={styles.strip}>
        {!isZoomed && (
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {getHint()}
          </Text>
        )}
        <View style={styles.buttons}>
          {isZoomed &&
            PAN_BUTTONS.map(({ name, icon, direction }) => (
              <IconButton
                key={name}
                icon={icon}
                label={t(`viewer.pan.${name}`)}
                onPress={() => viewport.panByStep(direction)}
                testID={`drawing-pan-${name}`}
              />
            ))}
          <IconButton
            icon="remove"
            label={t('viewer.zoomOut')}
            disabled={!isZoomed}
            onPress={() => changeZoom(-1)}
            testID="drawing-zoom-out"
          />
          <IconButton
            icon="add"
            label={t('viewer.zoomIn')}
            disabled={viewport.zoom >= MAX_ZOOM}
            onPress={() => changeZoom(1)}
            testID="drawing-zoom-in"
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, raisedShadow }) => ({
  strip: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.sm,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: raisedShadow,
  },
  fingerButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
