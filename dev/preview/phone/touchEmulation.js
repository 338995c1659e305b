const MAX_TAP_DISTANCE_PX = 10;

/** A mouse drag ends with a click event, which a swipe on a phone doesn't. */
export function suppressClickAfterDrag() {
  let startX = 0;
  window.addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isMouseClick = event.detail > 0;
      const distance = Math.abs(event.clientX - startX);
      if (isMouseClick && distance > MAX_TAP_DISTANCE_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
