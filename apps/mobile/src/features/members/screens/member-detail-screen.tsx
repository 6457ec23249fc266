import type { ReactNode } from "react";
import { useParams } from "@/navigation";
import { MemberDetail } from "../components/member-detail";

export function MemberDetailScreen(): ReactNode {
  const [{ id }] = useParams("MemberDetail");
  return <MemberDetail key={id} id={id} />;
}
