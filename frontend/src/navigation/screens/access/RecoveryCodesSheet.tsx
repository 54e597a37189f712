import { t } from "@gym/contract";
import { useEffect, type ReactElement } from "react";
import { create } from "zustand";
import { Button } from "../../../components/Button";
import { CopyBox } from "../../../components/CopyBox";
import { Sheet } from "../../../components/Sheet";
import { openSheet, useCloseSheet } from "../../../context/sheets";
import { files } from "../../../device/files";
import type { AppMode } from "../../../hooks/useAppMode";
import { useGymName } from "../../../hooks/useGymName";
import { useWhenQuiet } from "../../../hooks/useWhenQuiet";
import { useWrite } from "../../../hooks/useWrite";
import { useShownOnce } from "./useShownOnce";

const useUnseenCodes = create<{ codes: string | null }>(() => ({
  codes: null,
}));

const forgetCodes = (): void => useUnseenCodes.setState({ codes: null });

export function showRecoveryCodes(codes: string[]): void {
  useUnseenCodes.setState({ codes: codes.join("\n") });
}

function RecoveryCodesSheet({ codes }: { codes: string }): ReactElement {
  const closeSheet = useCloseSheet();
  const close = (): void => {
    forgetCodes();
    closeSheet();
  };
  useShownOnce(true, t("factor.codesGone"), close);
  const heading = t("factor.codesFile", { gym: useGymName() });
  const save = useWrite(() =>
    files.save("recovery-codes.txt", "text/plain", `${heading}\n\n${codes}\n`),
  );
  return (
    <Sheet
      title={t("factor.codesTitle")}
      intro={t("factor.codesIntro")}
      footer={
        <>
          <Button
            look="outline"
            label={t("factor.saveCodes")}
            onPress={() => save.run()}
          />
          <Button label={t("factor.codesKept")} onPress={close} />
        </>
      }
    >
      <CopyBox label={t("factor.codes")} kind="code" text={codes} />
    </Sheet>
  );
}

/**
 * Turning the second factor on can change the app's set of screens, which closes every sheet. So the codes are
 * held outside their sheet, which opens again until the person has closed it themselves.
 */
export function useShowRecoveryCodes(mode: AppMode): void {
  const codes = useUnseenCodes((state) => state.codes);
  useWhenQuiet(!!codes && `${mode} ${codes}`, 0, () => {
    if (codes) openSheet(<RecoveryCodesSheet codes={codes} />);
  });
  useEffect(() => forgetCodes, []);
}
