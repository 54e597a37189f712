import { api } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { call } from "../../../api/call";
import { Button } from "../../../components/Button";
import { VStack } from "../../../components/Stacks";
import { EmptyState } from "../../../components/States";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";

export function UnplannedWeek({
  monday,
  onLeftOut,
}: {
  monday: string;
  onLeftOut: (lines: string[]) => void;
}): ReactElement {
  const navigation = useNavigation();
  const hasTemplate = !!useServer(api.template, {}).data?.items.length;
  const create = useWrite(async (fromTemplate: boolean) => {
    onLeftOut(
      (
        await call(api.createWeek, {
          body: { startDate: monday, fromTemplate },
        })
      ).leftOut,
    );
    return "Draft ready";
  });
  return (
    <VStack>
      <EmptyState
        text={
          hasTemplate
            ? "This week is not planned yet"
            : "Put your regular classes in the template, and each week then takes one tap"
        }
      />
      {hasTemplate && (
        <Button
          needsServer
          label="Build from template"
          pending={create.pendingWith === true}
          onPress={() => create.run(true)}
        />
      )}
      <Button
        look={hasTemplate ? "outline" : "main"}
        label={hasTemplate ? "Edit the template" : "Set up the template"}
        onPress={() => navigation.navigate("Template")}
      />
      <Button
        needsServer
        look="quiet"
        label="Start an empty week"
        pending={create.pendingWith === false}
        onPress={() => create.run(false)}
      />
    </VStack>
  );
}
