import { useQuery } from "@tanstack/react-query";
import { notifier, type NotifyPermission } from "../../../device/notifier";

/** Read again on each return to the app, since it can be changed in the system's settings. */
export function useNotifyPermission(): {
  permission: NotifyPermission | undefined;
  ask: () => Promise<NotifyPermission | undefined>;
} {
  const { data, refetch } = useQuery({
    queryKey: ["notify-permission"],
    queryFn: notifier.permission,
    networkMode: "always",
    staleTime: 0,
  });
  return {
    permission: data,
    ask: async () => {
      await notifier.ask();
      return (await refetch()).data;
    },
  };
}
