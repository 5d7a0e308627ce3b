const MAX_CLICK_DISTANCE_PX = 16;

/** On a phone a swipe cancels the press. A browser sends a click after a mouse drag. */
export const cancelClickAfterDrag = (): void => {
  let startX = 0;
  addEventListener('pointerdown', event => (startX = event.clientX), true);
  addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE_PX
      ) {
        event.stopPropagation();
      }
    },
    true,
  );
};
