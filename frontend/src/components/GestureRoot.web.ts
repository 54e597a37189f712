// Gestures are large, and only swipes need them. In a browser, each swipe brings its own root.
export { Fragment as GestureRoot } from "react";
