// Safari reads the address some time after the click.
const KEEP_MS = 60_000;

/** Puts a copy of the file at `uri` among the browser's downloads. */
export async function saveFile(uri, { name }) {
  const href = URL.createObjectURL(await (await fetch(uri)).blob());
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
