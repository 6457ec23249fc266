import { plateKey, type Account, type Invite, type Member } from "@waytally/shared";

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

/** What is in a member's petty-cash accounts, or null if they have none. */
export function pettyCashOf(memberId: string, accounts: readonly Account[]): number | null {
  const own = accounts.filter(
    ({ kind, authorizedDriverId }) => kind === "petty_cash" && authorizedDriverId === memberId,
  );
  return own.length > 0 ? own.reduce((sum, { balanceCents }) => sum + balanceCents, 0) : null;
}

/** A driver books expenses only on an account that is authorized to them. */
export function hasAccount(memberId: string, accounts: readonly Account[]): boolean {
  return accounts.some(({ authorizedDriverId, hidden }) => authorizedDriverId === memberId && !hidden);
}

/** In groups of five, to be read aloud. The server ignores the hyphen. */
export const spokenCode = (code: string): string => code.replace(/(.{5})(?=.)/g, "$1-");
