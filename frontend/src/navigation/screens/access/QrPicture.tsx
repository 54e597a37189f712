import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { QrDrawing } from "./qrDrawing";

export type QrPictureProps = QrDrawing & { side: number };

export function QrPicture({ size, path, side }: QrPictureProps): ReactElement {
  return (
    <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
      <Path d={path} />
    </Svg>
  );
}
