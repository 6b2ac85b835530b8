import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export async function startMailServer() {
  const messages: { recipient: string; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, callback) {
      const source = await readText(stream);
      const error = await mailServer.interceptMessage();
      if (!error) messages.push({ recipient: envelope.rcptTo[0].address, source });
      callback(error);
    },
  });
  // The tests interrupt connections on purpose.
  server.on("error", () => undefined);
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  const mailServer = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Replace it to delay each message, or to refuse it with the returned error. */
    interceptMessage: async (): Promise<Error | undefined> => undefined,
    listRecipients: () => messages.map(({ recipient }) => recipient),
    getSignInCode(email: string) {
      const { source } = messages.findLast(({ recipient }) => recipient === email)!;
      return /^\d{6}$/m.exec(source)![0];
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return mailServer;
}
