import { encode } from "uqr";

/** The blank margin, in squares, that a camera needs around a code. */
const QUIET_ZONE = 4;

/** A QR code as one SVG path, on a square grid of `size` units. */
export interface QrDrawing {
  size: number;
  path: string;
}

/** Reach this only through `import()`, or the encoder joins the code that a first visit waits for. */
export function qrDrawing(text: string): QrDrawing {
  const { size, data } = encode(text, { ecc: "M", border: QUIET_ZONE });
  const strips = data.flatMap((row, y) =>
    [...row.map(Number).join("").matchAll(/1+/g)].map(
      ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { size, path: strips.join("") };
}
