// A real mail server and an SMS gateway on loopback, for the length of a test.
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json, text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

export const MAIL_PASSWORD = "p@ss:of/the-mailbox";
export const SMS_TOKEN = "token-of-the-gateway";

export async function mailServer() {
  const mails: { from: string; to: string[]; content: string }[] = [];
  let smtp: SMTPServer;
  async function start(port: number) {
    smtp = new SMTPServer({
      disabledCommands: ["STARTTLS"],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ password }, _session, done) =>
        password === MAIL_PASSWORD ? done(null, { user: "codes" }) : done(new Error("Wrong password")),
      async onData(stream, { envelope: { mailFrom, rcptTo } }, done) {
        mails.push({
          from: mailFrom ? mailFrom.address : "",
          to: rcptTo.map(({ address }) => address),
          content: await text(stream),
        });
        done();
      },
    });
    const listener = smtp.on("error", () => undefined).listen(port, "127.0.0.1");
    await once(listener, "listening");
    return (listener.address() as AddressInfo).port;
  }
  const port = await start(0);
  const stop = () => new Promise<void>((resolve) => smtp.close(() => resolve()));
  onTestFinished(stop);
  const SMTP_URL = `smtp://codes:${encodeURIComponent(MAIL_PASSWORD)}@127.0.0.1:${port}`;
  return {
    mails,
    stop,
    restart: () => start(port),
    settings: { SMTP_URL, MAIL_FROM: "Waytally <codes@example.test>" },
  };
}

export async function smsServer() {
  const gateway = {
    status: 202,
    requests: [] as { path?: string; authorization?: string; to: string; text: string }[],
  };
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as { to: string; text: string };
    gateway.requests.push({ path: request.url, authorization: request.headers.authorization, ...body });
    response.writeHead(gateway.status, { location: "/elsewhere", connection: "close" }).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  return Object.assign(gateway, {
    settings: { SMS_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`, SMS_TOKEN },
  });
}
