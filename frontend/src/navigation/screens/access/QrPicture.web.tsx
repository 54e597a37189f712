import type { ReactElement } from "react";
import type { QrPictureProps } from "./QrPicture";

/** A browser draws SVG itself, which keeps the SVG library out of a member's download. */
export function QrPicture({ size, path, side }: QrPictureProps): ReactElement {
  return (
    <svg
      width={side}
      height={side}
      viewBox={`0 0 ${size} ${size}`}
      shapeRendering="crispEdges"
    >
      <path d={path} />
    </svg>
  );
}
