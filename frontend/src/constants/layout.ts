export const GUTTER = 20;
export const COLUMN_WIDTH = 560;
export const MIN_TARGET = 44;
export const MAX_TEXT_SCALE = 1.5;
export const DISPLAY_FONT = "LibreCaslonText";
/** From this width on, the desk gets a side rail, and an item opens beside its list. */
export const WIDE_WIDTH = 1100;
export const RAIL_WIDTH = 184;
export const PANE_WIDTH = 400;
