import { useEffect, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE, radius } from '../../config/tokens';
import { useAppTheme } from '../../context/AppThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { CropRect, Size } from '../../types/image';
import { moveCropEdges, translateCrop, type CropEdge } from '../../utils/crop';

/** The space around the image. Android delivers no touches to a handle outside its parent. */
export const CROP_MARGIN = MIN_TOUCH_SIZE / 2;

// Corners come last, so that they stay on top when a small crop makes the handles overlap.
const HANDLES: CropEdge[][] = [
  ['left'],
  ['top'],
  ['right'],
  ['bottom'],
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
];

/** A coordinate: an edge of the crop, or 0 and 1 for the edges of the image. */
type Bound = CropEdge | 0 | 1;
type Bounds = [left: Bound, top: Bound, right: Bound, bottom: Bound];

const FRAME: Bounds = ['left', 'top', 'right', 'bottom'];
const SHADED_REGIONS: Bounds[] = [
  [0, 0, 1, 'top'],
  [0, 'bottom', 1, 1],
  [0, 'top', 'left', 'bottom'],
  ['right', 'top', 1, 'bottom'],
];

type CropOverlayProps = {
  /** The displayed size of the image. */
  size: Size;
  crop: CropRect;
  /** The edge that the buttons move. */
  selectedEdge: CropEdge | null;
  onChange: (crop: CropRect) => void;
};

/** The draggable crop frame. It is hidden from screen readers, which use the edge buttons. */
export function CropOverlay({
  size,
  crop,
  selectedEdge,
  onChange,
}: CropOverlayProps): ReactElement {
  const styles = useStyles();
  const liveCrop = useSharedValue(crop);
  const startCrop = useSharedValue(crop);

  useEffect(() => liveCrop.set(crop), [crop, liveCrop]);

  /** Without edges, the gesture moves the whole frame. */
  function createDragGesture(edges: CropEdge[]): PanGesture {
    return Gesture.Pan()
      .withTestId(['crop', ...edges].join('-'))
      .minDistance(1)
      .onStart(() => startCrop.set(liveCrop.get()))
      .onUpdate(({ translationX, translationY }) => {
        const deltaX = translationX / size.width;
        const deltaY = translationY / size.height;
        liveCrop.set(
          edges.length === 0
            ? translateCrop(startCrop.get(), deltaX, deltaY)
            : moveCropEdges(startCrop.get(), edges, deltaX, deltaY),
        );
      })
      .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));
  }

  const geometry = { size, liveCrop };
  return (
    <View
      aria-hidden
      style={{ width: size.width + 2 * CROP_MARGIN, height: size.height + 2 * CROP_MARGIN }}
    >
      {SHADED_REGIONS.map((bounds) => (
        <CropRegion key={bounds.join()} {...geometry} bounds={bounds} style={styles.shade} />
      ))}
      <GestureDetector gesture={createDragGesture([])}>
        <CropRegion {...geometry} bounds={FRAME} style={styles.frame} />
      </GestureDetector>
      {HANDLES.map((edges) => (
        <GestureDetector key={edges.join()} gesture={createDragGesture(edges)}>
          <CropHandle {...geometry} edges={edges} isSelected={edges.join() === selectedEdge} />
        </GestureDetector>
      ))}
    </View>
  );
}

type Geometry = { size: Size; liveCrop: SharedValue<CropRect> };
type CropRegionProps = Geometry & { bounds: Bounds; style: StyleProp<ViewStyle> };

function CropRegion({ size, liveCrop, bounds, style }: CropRegionProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    const [left = 0, top = 0, right = 1, bottom = 1] = bounds.map((bound) =>
      typeof bound === 'number' ? bound : crop[bound],
    );
    return {
      left: CROP_MARGIN + left * size.width,
      top: CROP_MARGIN + top * size.height,
      width: (right - left) * size.width,
      height: (bottom - top) * size.height,
    };
  });

  return <Animated.View collapsable={false} style={[style, positionStyle]} />;
}

type CropHandleProps = Geometry & { edges: CropEdge[]; isSelected: boolean };

function CropHandle({ size, liveCrop, edges, isSelected }: CropHandleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const xEdge = edges.find((edge) => edge === 'left' || edge === 'right');
  const yEdge = edges.find((edge) => edge === 'top' || edge === 'bottom');

  const positionStyle = useAnimatedStyle(() => {
    const crop = liveCrop.get();
    const x = xEdge ? crop[xEdge] : (crop.left + crop.right) / 2;
    const y = yEdge ? crop[yEdge] : (crop.top + crop.bottom) / 2;
    return { transform: [{ translateX: x * size.width }, { translateY: y * size.height }] };
  });

  return (
    <Animated.View
      collapsable={false}
      style={[styles.handle, positionStyle]}
      testID={['crop-handle', ...edges].join('-')}
    >
      <View
        style={[
          styles.grip,
          !xEdge && styles.horizontalGrip,
          !yEdge && styles.verticalGrip,
          isSelected && { backgroundColor: colors.highlight, transform: [{ scale: 1.4 }] },
        ]}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shade: { position: 'absolute', backgroundColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: 2, borderColor: colors.text },
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The dark outline keeps a grip visible on a white page.
  grip: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  horizontalGrip: { width: 34, height: 12 },
  verticalGrip: { width: 12, height: 34 },
}));
