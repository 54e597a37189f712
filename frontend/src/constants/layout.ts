export const GUTTER = 20;
export const COLUMN_WIDTH = 560;
export const MIN_TARGET = 44;
export const MAX_TEXT_SCALE = 1.5;
export const DISPLAY_FONT = "LibreCaslonText";
