import { adjustmentRefusals } from "./adjustments";
import { authRefusals } from "./auth";
import { categoryRefusals } from "./categories";
import { closedMonthRefusals } from "./closed-months";
import { entryRefusals } from "./entries";
import { commonRefusals } from "./envelope";
import { fileRefusals } from "./files";
import { fleetRefusals } from "./fleets";
import { leaveRefusals } from "./leave";
import { meRefusals } from "./me";
import { memberRefusals } from "./members";
import { odometerRefusals } from "./odometer";
import { orderRefusals } from "./orders";
import { photoRefusals } from "./photos";
import { reminderRefusals } from "./reminders";
import { settlementRefusals } from "./settlements";
import { statementRefusals } from "./statements";
import { transferRefusals } from "./transfers";
import { vehicleRefusals } from "./vehicles";

/** Every error code that the server sends. */
export const refusals = {
  ...adjustmentRefusals,
  ...authRefusals,
  ...categoryRefusals,
  ...closedMonthRefusals,
  ...entryRefusals,
  ...commonRefusals,
  ...fileRefusals,
  ...fleetRefusals,
  ...leaveRefusals,
  ...meRefusals,
  ...memberRefusals,
  ...odometerRefusals,
  ...orderRefusals,
  ...photoRefusals,
  ...reminderRefusals,
  ...settlementRefusals,
  ...statementRefusals,
  ...transferRefusals,
  ...vehicleRefusals,
};

export type RefusalCode = keyof typeof refusals;
