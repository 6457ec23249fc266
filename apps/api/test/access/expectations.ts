// Who may call each route, written from the description of the roles and not from the permission table.

export type Caller = "nobody" | "no fleet" | "driver" | "bookkeeper" | "admin";

const admins: Caller[] = ["admin"];
const office: Caller[] = [...admins, "bookkeeper"];
const members: Caller[] = [...office, "driver"];
const signedIn: Caller[] = [...members, "no fleet"];
const anyone: Caller[] = [...signedIn, "nobody"];

export const expectations: Record<string, Record<string, Caller[]>> = {
  accounts: { list: members, get: members, create: office, update: office, remove: office },
  adjustments: { list: office, get: office, create: office, update: office, remove: office },
  auth: { options: anyone, signUp: anyone, signIn: anyone, otp: anyone, resetPassword: anyone, signOut: signedIn },
  categories: { list: members, get: members, create: office, update: office, remove: office },
  closedMonths: { list: members, close: admins, reopen: admins },
  columnPrefs: { get: members, set: members },
  customers: {
    list: office,
    get: office,
    create: office,
    update: office,
    remove: office,
    merge: office,
    applyCredit: office,
  },
  entries: {
    list: members,
    get: members,
    create: members,
    update: members,
    remove: members,
    updateMany: members,
    listDeleted: office,
    restore: office,
    purge: admins,
  },
  exports: { ledger: office, orders: office, periods: office, receivables: office, journal: office, archive: admins },
  fleets: { create: signedIn, join: signedIn, get: members, update: admins, remove: admins },
  history: { list: office },
  imports: { run: office, list: office, undo: office, template: office },
  invites: { list: admins, get: admins, create: admins, remove: admins },
  leave: {
    list: members,
    get: members,
    create: members,
    update: members,
    remove: members,
    decide: admins,
    attendance: members,
  },
  ledger: { list: members, totals: members },
  maintenance: { list: office, get: office, create: office, update: office, remove: office },
  me: {
    get: signedIn,
    remove: signedIn,
    confirm: signedIn,
    changePassword: signedIn,
    sessions: signedIn,
    endSession: signedIn,
  },
  members: { list: members, get: members, create: admins, update: admins, remove: admins, recoveryCode: admins },
  odometer: { list: members, get: members, create: members, update: members, remove: members },
  orders: {
    list: members,
    get: members,
    create: office,
    update: office,
    remove: office,
    removalEffect: office,
    setStatus: members,
  },
  photos: {
    addToEntry: members,
    ofEntry: members,
    removeFromEntry: members,
    addToOrder: members,
    ofOrder: members,
    removeFromOrder: members,
  },
  recurring: { list: office, get: office, create: office, update: office, remove: office, book: office, skip: office },
  reminders: { list: office, get: office, create: office, update: office, remove: office, markDone: office },
  reports: {
    overview: office,
    periods: office,
    vehicleCosts: office,
    receivables: office,
    vehicleEconomy: office,
    leave: office,
  },
  settlements: { list: office, get: office, create: office, remove: office, preview: office, pdf: office },
  statements: { account: office, customer: office, customerPdf: office },
  transfers: { list: members, get: members, create: office, update: office, remove: office },
  vehicles: { list: members, get: members, create: office, update: office, remove: office },
};
