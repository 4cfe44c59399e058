/** Gives downloaded bytes an address until `release`. The type keeps them from opening as a page. */
export async function holdBytes(bytes) {
  const uri = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
