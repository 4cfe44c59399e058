// No 0, 1, I or O: the label is written on a wall with a marker and read back from a photo.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const SYMBOLS = `23456789${LETTERS}`;

/** The `index`-th label code: a letter and as many symbols as it takes, A2, B2, … K7, … A32. */
export function labelCode(index) {
  let rest = Math.floor(index / LETTERS.length);
  let symbols = '';
  do {
    symbols = SYMBOLS[rest % SYMBOLS.length] + symbols;
    rest = Math.floor(rest / SYMBOLS.length);
  } while (rest > 0);
  return LETTERS[index % LETTERS.length] + symbols;
}

export const formatLabel = (code, counter) => `${code}-${String(counter).padStart(3, '0')}`;

const tidied = (typed) => typed.normalize('NFKC').trim().toUpperCase();

/** The label that "k7 14", "K7–014" and "k7014" all mean, or null if only a part was typed. */
export function wholeLabel(typed) {
  const text = tidied(typed);
  const [, code, counter] =
    /^([A-Z][A-Z0-9]+)[^A-Z0-9]+(\d+)$/.exec(text) ?? /^([A-Z][A-Z0-9]+?)(\d{3})$/.exec(text) ?? [];
  return code ? formatLabel(code, counter) : null;
}

export const labelSearchText = (typed) => wholeLabel(typed) ?? tidied(typed);
