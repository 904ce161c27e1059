import { writeFileSync } from 'node:fs';
import { raw } from 'bwip-js';

const [WIDTH, HEIGHT] = [640, 480];
const MODULE_WIDTH = 4;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** Writes a one-frame video of a barcode, for Chromium's fake camera to play. */
export function writeBarcodeVideo(path: string, format: string, text: string) {
  const [symbol] = raw(format, text) as { sbs: number[] }[];
  // The widths alternate: a bar, a space, a bar.
  const code = symbol.sbs.flatMap((modules, index) =>
    Array(modules * MODULE_WIDTH).fill(index % 2 ? WHITE : BLACK),
  );
  const row = Buffer.alloc(WIDTH, WHITE);
  row.set(code, (WIDTH - code.length) / 2);
  const margin = Buffer.alloc((WIDTH * HEIGHT) / 4, WHITE);
  writeFileSync(
    path,
    Buffer.concat([
      Buffer.from(
        `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
      ),
      margin,
      ...Array(HEIGHT / 2).fill(row),
      margin,
      Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
    ]),
  );
}
