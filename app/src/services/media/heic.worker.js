import decode from 'heic-decode';

globalThis.onmessage = async ({ data: file }) => {
  try {
    const pixels = await decode({ buffer: new Uint8Array(await file.arrayBuffer()) });
    globalThis.postMessage({ pixels }, [pixels.data.buffer]);
  } catch (error) {
    globalThis.postMessage({ refusal: error.message });
  }
};
