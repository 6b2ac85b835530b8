import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export type MailServer = {
  url: string;
  /** Replace it to delay each message, or to refuse it with the returned error. */
  interceptMessage: () => Promise<Error | undefined>;
  listRecipients: () => string[];
  getSignInCode: (email: string) => string;
  close: () => Promise<void>;
};

export async function startMailServer(): Promise<MailServer> {
  const messages: { recipient: string; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 1,
    maxClients: 10,
    onData(stream, { envelope }, callback) {
      readText(stream).then(async (source) => {
        const error = await mailServer.interceptMessage();
        if (!error)
          messages.push(...envelope.rcptTo.map(({ address }) => ({ recipient: address, source })));
        callback(error);
      }, callback);
    },
  });
  // The fault tests interrupt connections on purpose.
  server.on("error", () => undefined);
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  const mailServer: MailServer = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    interceptMessage: () => Promise.resolve(undefined),
    listRecipients: () => messages.map(({ recipient }) => recipient),
    getSignInCode(email) {
      const message = messages.findLast(({ recipient }) => recipient === email);
      const code = message?.source.match(/^\d{6}$/m)?.[0];
      if (!code) throw new Error(`email ${email} has received no sign-in code`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailServer;
}
