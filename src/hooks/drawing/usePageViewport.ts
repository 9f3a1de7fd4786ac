import type { Transforms3d } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, spacing } from '../../config/tokens';
import type { Position, Rect } from '../../types/drawing';
import type { Size } from '../../types/image';
import {
  getBottomRight,
  getFitScale,
  getMidpoint,
  rectContains,
} from '../../utils/drawing/geometry';
import type { Drag } from '../../utils/drawing/PointerTracker';
import {
  clampViewport,
  FITTED_VIEWPORT,
  getPageTransform,
  getVisibleRect,
  pinchViewport,
  transformViewport,
  type PageTransform,
  type PositionPair,
  type Viewport,
} from '../../utils/drawing/viewport';
import { useLayoutSize } from '../useLayoutSize';

/** The zoom buttons float over this strip, so every part of the page can be moved clear of them. */
const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.xs;
const PAN_STEP_RATIO = 0.4;

export type PageViewport = {
  canvasSize: Size;
  onLayout: (event: LayoutChangeEvent) => void;
  /** The scale at zoom 1. */
  fitScale: number;
  zoom: number;
  /** These two keep their values from before a pinch until it ends. */
  transform: PageTransform;
  visibleRect: Rect;
  /** Follows a pinch without a React render. */
  liveTransform: SharedValue<Transforms3d>;
  isMoving: boolean;
  startPinch: (from: PositionPair) => Drag<PositionPair>;
  startPan: (from: Position) => Drag;
  setZoom: (zoom: number) => void;
  /** Each component of `direction` is -1, 0 or 1. */
  panByStep: (direction: Position) => void;
  /** Centres `rect`, in page units, unless all of it is in view. */
  revealRect: (rect: Rect) => void;
};

export function usePageViewport(page: Size): PageViewport {
  const [canvasSize, onLayout] = useLayoutSize();
  const [requestedViewport, setViewport] = useState(FITTED_VIEWPORT);
  const [isMoving, setIsMoving] = useState(false);

  const { layout, viewport, transform, visibleRect } = useMemo(() => {
    const frame = {
      width: Math.max(1, canvasSize.width),
      height: Math.max(1, canvasSize.height - CONTROLS_HEIGHT),
    };
    const pageTransform = getPageTransform(requestedViewport, { page, frame });
    return {
      layout: { page, frame },
      viewport: clampViewport(requestedViewport, { page, frame }),
      transform: pageTransform,
      visibleRect: getVisibleRect(pageTransform, page, canvasSize),
    };
  }, [page, canvasSize, requestedViewport]);

  const liveTransform = useSharedValue(toSkiaTransform(transform));
  useLayoutEffect(() => liveTransform.set(toSkiaTransform(transform)), [liveTransform, transform]);

  function startViewportDrag<Input>(getViewport: (input: Input) => Viewport): Drag<Input> {
    let movedViewport = viewport;
    function finishGesture(): void {
      setViewport(movedViewport);
      setIsMoving(false);
    }
    setIsMoving(true);
    return {
      move(input) {
        movedViewport = getViewport(input);
        liveTransform.set(toSkiaTransform(getPageTransform(movedViewport, layout)));
      },
      end: finishGesture,
      cancel: finishGesture,
    };
  }

  return {
    canvasSize,
    onLayout,
    fitScale: getFitScale(page, layout.frame),
    zoom: viewport.zoom,
    transform,
    visibleRect,
    liveTransform,
    isMoving,
    startPinch: (from) => startViewportDrag((to) => pinchViewport(viewport, layout, from, to)),
    startPan: (from) =>
      startViewportDrag((to) => transformViewport(viewport, layout, { from, to, factor: 1 })),
    setZoom: (zoom) => setViewport({ ...viewport, zoom }),
    panByStep({ x, y }) {
      const from = {
        x: x * layout.frame.width * PAN_STEP_RATIO,
        y: y * layout.frame.height * PAN_STEP_RATIO,
      };
      setViewport(transformViewport(viewport, layout, { from, to: { x: 0, y: 0 }, factor: 1 }));
    },
    revealRect(rect) {
      const corner = getBottomRight(rect);
      if (!rectContains(visibleRect, rect) || !rectContains(visibleRect, corner)) {
        setViewport({ ...viewport, center: getMidpoint(rect, corner) });
      }
    },
  };
}

function toSkiaTransform({ scale, offset }: PageTransform): Transforms3d {
  return [{ translateX: offset.x }, { translateY: offset.y }, { scale }];
}
