import { t } from "@gym/contract";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Row, RowGroup } from "../../../components/Rows";

type Props = {
  title: string;
  /** Read out in place of the picture. */
  summary: string;
  /** The chart's figures as text, which anyone can show in its place. */
  lines: { label: string; value: string; detail?: string }[];
  children: ReactNode;
};

export function ChartCard({
  title,
  summary,
  lines,
  children,
}: Props): ReactElement {
  const [asList, setAsList] = useState(false);
  return (
    <Card style={styles.fill}>
      <AppText kind="label" level={2}>
        {title}
      </AppText>
      {asList ? (
        <RowGroup>
          {lines.map((line, index) => (
            <Row key={index} {...line} />
          ))}
        </RowGroup>
      ) : (
        <View accessible role="img" aria-label={summary} style={styles.fill}>
          {children}
        </View>
      )}
      <Button
        look="quiet"
        label={t(asList ? "insights.asChart" : "insights.asList")}
        spoken={t(asList ? "insights.chartOf" : "insights.listOf", {
          chart: title,
        })}
        onPress={() => setAsList(!asList)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
