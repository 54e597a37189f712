import { t } from "@gym/contract";
import { useNavigation } from "@react-navigation/native";
import type { Choice } from "../../../components/Confirmation";
import { useCan } from "../../../hooks/useCan";

interface OpenMember {
  open: (memberId: string) => void;
  /** The same, as one of a sheet's choices. */
  choice: (memberId: string) => Choice;
}

/** Opens a member's page. Missing for a coach, who sees names only. */
export function useOpenMember(): OpenMember | undefined {
  const navigation = useNavigation();
  if (!useCan("manageMembers")) return undefined;
  const open = (id: string): void => navigation.navigate("MemberPage", { id });
  return {
    open,
    choice: (id) => ({
      label: t("roster.openMember"),
      look: "outline",
      run: () => open(id),
    }),
  };
}
