import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Across, Down } from "./Stacks";
import { Words } from "./AppText";

type Props = {
  label: string;
  aside?: string;
  footnote?: string;
  children?: ReactNode;
};

export function Section({
  label,
  aside,
  footnote,
  children,
}: Props): ReactElement {
  return (
    <Down>
      <Across wrap style={styles.heading}>
        <Words kind="label" level={2}>
          {label}
        </Words>
        {!!aside && <Words kind="label">{aside}</Words>}
      </Across>
      {children}
      {!!footnote && <Words kind="small">{footnote}</Words>}
    </Down>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
});
