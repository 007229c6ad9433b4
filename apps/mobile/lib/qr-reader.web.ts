import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the reader that expo-camera loads would fetch its wasm from a public CDN. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile } });
}

const locateFile = () => wasmUrl;
