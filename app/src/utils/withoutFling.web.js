const cancel = (event) => event.cancelable && event.preventDefault();

/** A ref. Chromium takes a quick stroke for a fling, and swallows the next tap to stop it. */
export function withoutFling(element) {
  element?.addEventListener('touchmove', cancel, { passive: false });
}
