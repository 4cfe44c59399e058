/** Only a browser flings a view that does not scroll. */
export const withoutFling = undefined;
