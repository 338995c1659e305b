import { readFileSync } from 'node:fs';
import { toBuffer } from 'bwip-js/node';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const SYMBOLOGIES_BY_FORMAT = { Code128: 'code128', ITF: 'itf' };

// Without wasmBinary, zxing-wasm downloads its module from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

/** Resolves to a PNG. `bcid` is the name of a bwip-js encoder. */
export function drawBarcode({ bcid, text }) {
  return toBuffer({
    bcid,
    text,
    height: 5,
    paddingwidth: 15,
    backgroundcolor: 'FFFFFF',
  });
}

/** Resolves to `{ text, symbology, symbologyIdentifier }`. */
export async function decodeBarcode(image) {
  const [{ text, format, symbologyIdentifier }] = await readBarcodes(image, {
    textMode: 'Plain',
  });
  return {
    text,
    symbology: SYMBOLOGIES_BY_FORMAT[format],
    symbologyIdentifier,
  };
}
