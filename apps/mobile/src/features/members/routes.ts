import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const membersScreens = {
  Members: defineScreen({
    path: "members",
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/members-screen")).MembersScreen,
  }),
  MemberEdit: defineScreen({
    path: "member-form",
    params: { id: field.id.optional() },
    access: "fleet.manage",
    tab: "More",
    load: async () => (await import("./screens/member-edit-screen")).MemberEditScreen,
  }),
};
