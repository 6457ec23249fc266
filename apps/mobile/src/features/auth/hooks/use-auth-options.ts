import { routes, type OutputOf } from "@waytally/shared";
import type { QueryLike } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { getPlatform } from "@/platform";
import { useSession } from "@/store/session-store";

type Offered = OutputOf<typeof routes.auth.options>;
type AuthOptions = Offered & {
  query: QueryLike<Offered>;
  sendsCodes: boolean;
  reaches: (identifier: string) => boolean;
};

/** The ways in that this server offers. Until it has answered, a password is the only one. */
export function useAuthOptions(): AuthOptions {
  const query = useApiQuery(routes.auth.options, getPlatform().server.get() ? {} : null);
  const { emailCodes = false, smsCodes = false, inviteOnly = false } = query.data ?? {};
  const reaches = (identifier: string) => (identifier.includes("@") ? emailCodes : smsCodes);
  return { query, emailCodes, smsCodes, inviteOnly, sendsCodes: emailCodes || smsCodes, reaches };
}

/** True while the signed-in user's address is unconfirmed and the server can send a code to it. */
export function useMayConfirmAddress(): boolean {
  const user = useSession(({ me }) => me?.user);
  const { reaches } = useAuthOptions();
  return user !== undefined && !user.confirmed && reaches(user.identifier);
}
