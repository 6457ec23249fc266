import { useMutation } from "@tanstack/react-query";
import { routes } from "@waytally/shared";
import { useEffect } from "react";
import { useApiQuery, useOnline } from "@/hooks/api";
import { remembered } from "@/lib/remembered";
import { callApi } from "@/services/api";
import { useMember } from "@/store/session-store";

/** `sentAt` is null until the server has the choice. */
type Choice = { columns: string[]; sentAt: number | null };

const useChoices = remembered<Choice>("columns");

/** The member's columns for a table, or null for all. A change holds at once and is sent when there is a signal. */
export function useColumnChoice(table: string): [chosen: string[] | null, choose: (columns: string[]) => void] {
  const key = `${useMember().id}/${table}`;
  const online = useOnline();
  const own = useChoices((choices) => choices[key]);
  const server = useApiQuery(routes.columnPrefs.get, { table }, { essential: true });
  const { mutate: send } = useMutation({
    // Quick ticks must reach the server in the order in which they were made.
    scope: { id: key },
    mutationFn: ({ columns }: Choice) => callApi(routes.columnPrefs.set, { table, visibleColumns: columns }),
    onSuccess: (_, sent) => {
      if (useChoices.getState()[key] === sent) useChoices.setState({ [key]: { ...sent, sentAt: Date.now() } });
    },
  });

  useEffect(() => {
    if (online && own?.sentAt === null) send(own);
  }, [online, own, send]);

  const ownIsNewer = own && (own.sentAt ?? Infinity) >= server.dataUpdatedAt;
  return [
    ownIsNewer ? own.columns : (server.data?.visibleColumns ?? null),
    (columns) => useChoices.setState({ [key]: { columns, sentAt: null } }),
  ];
}
