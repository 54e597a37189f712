import { MAX_TEXT_SCALE } from "../constants/layout";

const USUAL_SIZE = 16;

// A browser applies its font size setting only to relative units, which React Native's styles lack.
const chosenScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const textSize = (points: number, maxScale = MAX_TEXT_SCALE): number =>
  points * Math.min(Math.max(chosenScale, 1), maxScale);
