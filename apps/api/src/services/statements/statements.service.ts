import type { Routes } from "@waytally/shared";
import { pdfOf } from "../../adapters/pdf";
import type { Services } from "../core/context";
import { accountStatement } from "./account-statement.service";
import { customerStatement } from "./customer-statement.service";
import { customerPaper } from "./papers";

export const statementService: Services<Routes["statements"]> = {
  account: accountStatement,
  customer: customerStatement,

  async customerPdf(ctx, { language, ...period }) {
    const paper = customerPaper({ fleet: ctx.fleet, language, period }, await customerStatement(ctx, period));
    return pdfOf(paper, `statement-${period.from}-${period.to}.pdf`);
  },
};
