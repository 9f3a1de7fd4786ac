/**
 * A phone leaves the focus alone after a tap. A browser follows the tap with an emulated
 * `mousedown`, which would blur a text field that the tap has just opened.
 */
export function keepFocusAfterTap(): void {
  let isTouch = false;
  document.addEventListener('pointerdown', ({ pointerType }) => {
    isTouch = pointerType === 'touch';
  });
  document.addEventListener('mousedown', (event) => {
    const isInField = event.target instanceof Element && event.target.matches('input, :read-write');
    if (isTouch && !isInField) event.preventDefault();
  });
}
