/** A tablet has no wheel and no browser behaviour to hold back, so its window needs no ref. */
export const useBrowserInput = () => undefined;
