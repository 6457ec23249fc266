import accounts from "./accounts.json";
import auth from "./auth.json";
import categories from "./categories.json";
import common from "./common.json";
import customers from "./customers.json";
import entries from "./entries.json";
import files from "./files.json";
import history from "./history.json";
import leave from "./leave.json";
import ledger from "./ledger.json";
import members from "./members.json";
import more from "./more.json";
import orders from "./orders.json";
import overview from "./overview.json";
import photos from "./photos.json";
import recurring from "./recurring.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import settings from "./settings.json";
import settlements from "./settlements.json";
import start from "./start.json";
import sync from "./sync.json";
import vehicles from "./vehicles.json";

export const strings = {
  accounts,
  auth,
  categories,
  common,
  customers,
  entries,
  files,
  history,
  leave,
  ledger,
  members,
  more,
  orders,
  overview,
  photos,
  recurring,
  reminders,
  reports,
  settings,
  settlements,
  start,
  sync,
  vehicles,
};
