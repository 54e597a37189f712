import { t } from "@gym/contract";
import { confirm } from "../../../components/Confirmation";
import { useSheetGuard } from "../../../hooks/useSheetGuard";

/** For a sheet with a secret that cannot be shown again: a stray swipe or tap asks before it closes. */
export function useShownOnce(
  active: boolean,
  intro: string,
  close: () => void,
): void {
  useSheetGuard(active, () =>
    confirm({
      title: t("handover.closeTitle"),
      intro,
      keep: t("handover.goBack"),
      choices: [{ label: t("common.close"), run: close }],
    }),
  );
}
