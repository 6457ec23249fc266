import { useMutation, useQuery } from "@tanstack/react-query";
import { routes, type Role } from "@waytally/shared";
import axios from "axios";
import type { ReactNode } from "react";
import { Banner, Card, ListRow } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { callApi } from "@/services/api";
import { startSession } from "@/store/session-store";
import { devServer } from "./dev-platform";

type Login = { role: Role; displayName: string; identifier: string; password: string };

async function signInAs({ identifier, password }: Login): Promise<void> {
  await startSession((await callApi(routes.auth.signIn, { identifier, password })).token);
}

export function TestLogins(): ReactNode {
  const errorText = useErrorText();
  const signIn = useMutation({ mutationFn: signInAs });
  const logins = useQuery({
    queryKey: ["dev-logins"],
    queryFn: async () => (await axios.get<Login[]>(`${devServer}/dev/logins`)).data,
    // The API may still be loading the sample fleet.
    retry: true,
    retryDelay: 2000,
  });
  if (!logins.data) return <Banner tone="info" text={`Waiting for the dev API at ${devServer}`} />;
  return (
    <>
      {signIn.error && <Banner tone="negative" text={errorText(signIn.error)} />}
      <Card flush title="Try the sample fleet">
        {logins.data.map((login) => (
          <ListRow
            key={login.identifier}
            chevron
            icon="person-outline"
            title={`Sign in as ${login.role}`}
            subtitle={login.displayName}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(login)}
          />
        ))}
      </Card>
    </>
  );
}
