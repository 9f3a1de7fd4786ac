import { useLayoutEffect, useRef, type RefObject } from 'react';

/** Gives a subscription the latest `value`. React 19.2's useEffectEvent goes stale inside `memo`. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
