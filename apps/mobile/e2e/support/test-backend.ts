import { createBackendClient, createHttpTransport, type BackendClient } from "@decivino/common";
import { createDevClient } from "@decivino/dev-server/dev-client";
import { TEST_LOGINS } from "@decivino/dev-server/seed/test-logins";
import type { Session } from "@decivino/validators";
import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { waitForValue } from "./wait-for-value";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../../../..");

export type TestLogin = keyof typeof TEST_LOGINS;
/** A backend client that acts as one user. */
export type Account = BackendClient & { session: Session };
export type TestBackend = ReturnType<typeof connectTestBackend>;

export function connectTestBackend({ url, databaseUrl }: { url: string; databaseUrl: string }) {
  const devClient = createDevClient(url);
  let memberCount = 0;

  function createClient(token?: string) {
    return createBackendClient(createHttpTransport({ baseUrl: url, fetch, getToken: () => token }));
  }

  const guest = createClient();

  return {
    url,
    guest,
    getMessages: devClient.getMessages,

    async signIn(login: TestLogin): Promise<Account> {
      const session = await devClient.createSession(TEST_LOGINS[login]);
      return { ...createClient(session.token), session };
    },

    /** Creates a member who has no favourites, subscriptions or ratings. */
    async createMember(displayName = "Test Member"): Promise<Account> {
      const { token } = await devClient.createSession(`new-member-${++memberCount}@decivino.test`);
      const client = createClient(token);
      return {
        ...client,
        session: { token, user: await client.account.updateUser({ displayName }) },
      };
    },

    async getVenueByName(name: string) {
      const { items } = await guest.venues.searchByName({ q: name });
      const venue = items.find((item) => item.name === name);
      if (!venue) throw new Error(`name ${JSON.stringify(name)} matches no approved venue`);
      return guest.venues.getVenue(venue.id);
    },

    getLatestCode: (email: string) =>
      waitForValue(`a sign-in code mailed to ${email}`, async () => {
        const { mail } = await devClient.getMessages();
        return mail.findLast(({ to, signInCode }) => to === email && signInCode)?.signInCode;
      }),

    getLatestNotification: ({ session: { user } }: Account) =>
      waitForValue(`a notification sent to ${user.email}`, async () => {
        const { notifications } = await devClient.getMessages();
        return notifications.findLast(({ userIds }) => userIds.includes(user.id));
      }),

    /** Runs an administration command against this backend's database. */
    runCli: (...commandArguments: string[]) =>
      promisify(execFile)(
        process.execPath,
        ["--import", "tsx", "dev/server/src/cli.ts", ...commandArguments],
        {
          cwd: REPOSITORY_DIRECTORY,
          env: { ...process.env, DATABASE_URL: databaseUrl },
        },
      ),
  };
}
