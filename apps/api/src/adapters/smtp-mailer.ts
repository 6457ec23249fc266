import { createTransport } from "nodemailer";
import type { MessageSender } from "../services/ports";

const TIMEOUT_MS = "10000";

export function smtpMailer(smtpUrl: string, from: string): MessageSender {
  // nodemailer waits minutes by default, while someone looks at a spinner. The address may set its own limits.
  const url = new URL(smtpUrl);
  for (const limit of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(limit)) url.searchParams.set(limit, TIMEOUT_MS);
  }
  const transport = createTransport(url.href, { from });
  return { send: async (message) => void (await transport.sendMail(message)) };
}
