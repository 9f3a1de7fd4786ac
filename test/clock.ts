/**
 * Moves `Date` to `now` and lets it run from there. Timers stay real, because animations that are
 * in flight do not survive a switch between real and fake timers. Undo with `jest.useRealTimers()`.
 */
export function setCurrentTime(now: Date | number) {
  jest.useFakeTimers({
    now,
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
