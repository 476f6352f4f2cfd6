import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT, BAR_PIXELS] = [640, 480, 4];

/** Writes a one-frame Y4M video of a barcode, for Chromium's fake camera. */
export async function filmBarcode(path, digits, format) {
  const wasm = createRequire(import.meta.url).resolve(
    'zxing-wasm/writer/zxing_writer.wasm'
  );
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasm) } });
  const { symbol } = await writeBarcode(digits, { format });

  const line = Buffer.alloc(WIDTH, 255);
  const left = (WIDTH - symbol.width * BAR_PIXELS) / 2;
  symbol.data.subarray(0, symbol.width).forEach((shade, index) => {
    const from = left + index * BAR_PIXELS;
    line.fill(shade, from, from + BAR_PIXELS);
  });
  await writeFile(path, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    Buffer.alloc(WIDTH * HEIGHT, line),
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128)
  ]);
}
