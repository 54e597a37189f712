import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";

const SPACE_ABOVE_FIELD = 120;

/** Scrolls a field into view. Of several at once, the highest wins. */
export const RevealContext = createContext<(field: View) => void>(() => {});

/** Scrolls to a field that has an error, or that the keyboard would hide. */
export function FormScrollView({
  ref,
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const highest = useRef(Infinity);
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);
  const reveal = useCallback((field: View) => {
    if (!content.current) return;
    highest.current = Infinity;
    field.measureLayout(content.current, (_x, y) => {
      highest.current = Math.min(highest.current, y);
      scroller.current?.scrollTo({
        y: Math.max(highest.current - SPACE_ABOVE_FIELD, 0),
      });
    });
  }, []);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...props}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
