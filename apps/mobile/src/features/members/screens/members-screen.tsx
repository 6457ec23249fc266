import { routes, type Invite } from "@waytally/shared";
import { useMemo, useState, type ReactNode } from "react";
import {
  Banner,
  CardBand,
  CardSlice,
  EmptyState,
  PagedList,
  PillButton,
  Screen,
  SearchField,
  SplitView,
} from "@/components/ui";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { useCan } from "@/store/session-store";
import { useSplit } from "@/theme";
import { InviteSheet } from "../components/invite-sheet";
import { MemberDetail } from "../components/member-detail";
import { InviteRow, MemberRow } from "../components/roster-rows";
import { roster, type RosterRow } from "../roster";

const MOST_WITHOUT_SEARCH = 8;

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const split = useSplit();
  const manages = useCan()("fleet.manage");
  const [{ q, selected }, setParams] = useParams("Members");
  const members = useApiList(routes.members.list, {});
  const invites = useApiList(routes.invites.list, {});
  const [sheet, setSheet] = useState<{ invite?: Invite }>();
  const rows = useMemo(
    () => (members.data ? roster(members.data, invites.data ?? [], q) : []),
    [members.data, invites.data, q],
  );

  const add = () => navigation.navigate("MemberEdit");
  const open = (id: string) => (split ? setParams({ selected: id }) : navigation.navigate("MemberDetail", { id }));
  const searchable = Boolean(q) || (members.data?.length ?? 0) > MOST_WITHOUT_SEARCH;
  const driverless = members.data?.every(({ role }) => role !== "driver");

  const contentOf = (row: RosterRow) => {
    if (row.kind === "band") return <CardBand title={t(`members.groups.${row.group}`)} aside={row.count} />;
    if (row.kind === "invite")
      return <InviteRow invite={row.invite} onPress={() => setSheet({ invite: row.invite })} />;
    return <MemberRow member={row.member} selected={split && row.key === selected} onPress={() => open(row.key)} />;
  };

  const list = (
    <Screen
      title={t("members.title")}
      scroll={false}
      fab={manages && { label: t("members.add"), onPress: add }}
      actions={
        manages && <PillButton icon="mail-outline" label={t("members.invite.action")} onPress={() => setSheet({})} />
      }
      toolbar={
        searchable && (
          <SearchField value={q} onChange={(text) => setParams({ q: text })} placeholder={t("members.search")} />
        )
      }
    >
      <PagedList
        joined
        query={members}
        items={rows}
        keyOf={({ key }) => key}
        kindOf={({ kind }) => kind}
        header={
          manages &&
          driverless && (
            <Banner
              tone="info"
              text={t("members.noDrivers")}
              action={{ label: t("members.addDriver"), onPress: add }}
            />
          )
        }
        renderItem={(row) => (
          <CardSlice first={row.kind === "band"} last={row.last}>
            {contentOf(row)}
          </CardSlice>
        )}
        empty={<EmptyState icon="search-outline" title={t("common.noMatches")} />}
      />
      {sheet && <InviteSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );

  const detail = selected ? (
    <MemberDetail key={selected} id={selected} />
  ) : (
    <EmptyState icon="people-outline" title={t("members.pick")} message={t("members.pickMessage")} />
  );
  return <SplitView list={list} detail={detail} />;
}
