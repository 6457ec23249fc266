import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const leaveScreens = {
  Leave: defineScreen({
    path: "leave",
    params: { month: field.month.optional(), driverMemberId: field.id.optional() },
    access: "records.read",
    tab: "More",
    load: async () => (await import("./screens/leave-screen")).LeaveScreen,
  }),
  LeaveEdit: defineScreen({
    path: "leave-form",
    params: { driverMemberId: field.id.optional() },
    access: "leave.file",
    tab: "More",
    load: async () => (await import("./screens/leave-edit-screen")).LeaveEditScreen,
  }),
  Attendance: defineScreen({
    path: "attendance",
    params: { month: field.month.optional(), driverMemberId: field.id.optional() },
    access: "records.read",
    tab: "More",
    load: async () => (await import("./screens/attendance-screen")).AttendanceScreen,
  }),
};
