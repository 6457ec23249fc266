import type { ReactNode } from "react";
import { useParams } from "@/navigation";
import { AccountStatement } from "../components/account-statement";

export function AccountStatementScreen(): ReactNode {
  const [{ id, from, to }, setParams] = useParams("AccountStatement");
  return <AccountStatement id={id} range={{ from, to }} onRange={setParams} />;
}
