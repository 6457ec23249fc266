import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const membersScreens = {
  Members: defineScreen({
    path: "members",
    params: { q: field.search, selected: field.id.optional() },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/members-screen")).MembersScreen,
  }),
  MemberDetail: defineScreen({
    path: "members/:id",
    params: { id: field.id },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/member-detail-screen")).MemberDetailScreen,
  }),
  MemberEdit: defineScreen({
    path: "member-form",
    params: { id: field.id.optional() },
    access: "fleet.manage",
    tab: "More",
    load: async () => (await import("./screens/member-edit-screen")).MemberEditScreen,
  }),
};
