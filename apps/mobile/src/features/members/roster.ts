import { plateKey, type Invite, type Member } from "@waytally/shared";

type Group = "invites" | "office" | "drivers" | "inactive";
type Listed = { kind: "member"; member: Member } | { kind: "invite"; invite: Invite };
export type RosterRow = { key: string; last?: boolean } & (Listed | { kind: "band"; group: Group; count: number });

function card(group: Group, rows: (Listed & { key: string })[]): RosterRow[] {
  if (rows.length === 0) return [];
  const band: RosterRow = { kind: "band", key: group, group, count: rows.length };
  return [band, ...rows.map((row, index) => ({ ...row, last: index === rows.length - 1 }))];
}

function groupOf({ active, role }: Member): Group {
  if (!active) return "inactive";
  return role === "driver" ? "drivers" : "office";
}

/** The rows of the Members list: open invites, then the office, the drivers and those who have left, each by name. */
export function roster(members: readonly Member[], invites: readonly Invite[], search = ""): RosterRow[] {
  const wanted = plateKey(search);
  const found = members
    .filter(({ displayName, phone }) => plateKey(`${displayName} ${phone ?? ""}`).includes(wanted))
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
    .map((member) => ({ kind: "member" as const, key: member.id, member }));
  return [
    ...card("invites", wanted ? [] : invites.map((invite) => ({ kind: "invite", key: invite.id, invite }))),
    ...(["office", "drivers", "inactive"] as const).flatMap((group) =>
      card(
        group,
        found.filter(({ member }) => groupOf(member) === group),
      ),
    ),
  ];
}
