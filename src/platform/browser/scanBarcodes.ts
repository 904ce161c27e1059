import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { ScannedCode } from '../../domain/barcodes';

const FRAME_GAP_MS = 150;

// By default the reader is fetched from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => readerUrl } });

/** Plays the camera in `video` and reports its codes until `signal` aborts. */
export async function scanBarcodes(
  video: HTMLVideoElement,
  onCode: (code: ScannedCode) => void,
  signal: AbortSignal,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    const detector = new BarcodeDetector({
      formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e'],
    });
    while (!signal.aborted) {
      const codes = await detector.detect(video);
      signal.throwIfAborted();
      codes.forEach(({ rawValue, format }) =>
        onCode({ digits: rawValue, isUpcE: format === 'upc_e' }),
      );
      await new Promise(resolve => setTimeout(resolve, FRAME_GAP_MS));
    }
  } finally {
    stream.getTracks().forEach(track => track.stop());
  }
}
