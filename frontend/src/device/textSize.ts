/** A size of type, in points. A phone enlarges text by itself, up to each text's `maxFontSizeMultiplier`. */
export const textSize: (points: number, maxScale?: number) => number = (
  points,
) => points;
