import { api, t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { EmptyState, Loaded } from "../../../components/States";
import { useServer } from "../../../hooks/useServer";
import { useWrite } from "../../../hooks/useWrite";

type Props = { monday: string; onLeftOut: (lines: string[]) => void };

export function UnplannedWeek({ monday, onLeftOut }: Props): ReactElement {
  const navigation = useNavigation();
  const create = useWrite(async (fromTemplate: boolean, send) => {
    const body = { startDate: monday, fromTemplate };
    onLeftOut((await send(api.createWeek, { body })).leftOut);
    return t("planning.draft.ready");
  });
  return (
    <Loaded query={useServer(api.template, {})}>
      {({ items: [usual] }) => (
        <EmptyState
          text={t(
            usual ? "planning.week.unplanned" : "planning.week.noTemplate",
          )}
        >
          {usual ? (
            <Button
              needsServer
              label={t("planning.week.build")}
              pending={create.pendingWith === true}
              onPress={() => create.run(true)}
            />
          ) : (
            <Button
              label={t("planning.week.setUpTemplate")}
              onPress={() => navigation.navigate("Template")}
            />
          )}
          <Button
            needsServer
            look="quiet"
            label={t("planning.week.startEmpty")}
            pending={create.pendingWith === false}
            onPress={() => create.run(false)}
          />
        </EmptyState>
      )}
    </Loaded>
  );
}
