import { useEffect, useEffectEvent, useState } from 'react';

// Served beside the app and fetched only here: pdf.js is larger than any screen.
const PDFJS = '/pdfjs/';

async function startLoading(url, password) {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS}pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url,
    password,
    isEvalSupported: false,
    cMapUrl: `${PDFJS}cmaps/`,
    iccUrl: `${PDFJS}iccs/`,
    standardFontDataUrl: `${PDFJS}standard_fonts/`,
    wasmUrl: `${PDFJS}wasm/`,
  });
}

/** Gives `{ pdf, firstPageShape }` once the PDF at `uri` is open. A shape is width over height. */
export function usePdf(uri, password, { onLoad, onLocked, onError }) {
  const [opened, setOpened] = useState(null);
  const announce = useEffectEvent(onLoad);
  const fail = useEffectEvent((error) =>
    error.name === 'PasswordException' ? onLocked() : onError(error),
  );
  useEffect(() => {
    let isWanted = true;
    const loading = startLoading(uri, password);
    async function open() {
      const pdf = await (await loading).promise;
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      if (!isWanted) return;
      setOpened({ pdf, firstPageShape: width / height });
      announce(pdf.numPages);
    }
    open().catch((error) => isWanted && fail(error));
    return () => {
      isWanted = false;
      // A load that never started has been reported above.
      Promise.allSettled([loading.then((task) => task.destroy())]);
    };
  }, [uri, password]);
  return opened;
}
