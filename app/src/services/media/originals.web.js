const folder = () => caches.open('bmf-originals');
const keyOf = (id) => `/originals/${id}`;

/** A picture as it came from the picker, held from then until its photo is staged. */
export const originals = {
  async keep(id, asset) {
    await (await folder()).put(keyOf(id), new Response(asset.file));
    URL.revokeObjectURL(asset.uri);
  },

  /** Gives `{ file, uri, release() }`, or null if nothing was kept. */
  async open(id) {
    const kept = await (await folder()).match(keyOf(id));
    if (!kept) return null;
    const file = await kept.blob();
    const uri = URL.createObjectURL(file);
    return { file, uri, release: () => URL.revokeObjectURL(uri) };
  },

  async drop(id) {
    await (await folder()).delete(keyOf(id));
  },
};
