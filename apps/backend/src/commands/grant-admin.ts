import { emailSchema } from "@decivino/validators";
import { createUserRecord } from "../models/user.model";
import { UsageError, type Command } from "./command";

export const grantAdminCommand: Command = {
  usage: "grant-admin EMAIL",
  async run(args, { openDataStore, writeLine }) {
    const { data: email } = emailSchema.safeParse(args[0]);
    if (args.length !== 1 || !email) {
      throw new UsageError(`EMAIL must be one e-mail address, received "${args.join(" ")}"`);
    }
    const { users } = await openDataStore();
    const user = await users.findOrInsertUser(createUserRecord(email, "en", new Date()));
    await users.updateUser(user.id, { isAdmin: true, suspended: false });
    writeLine(`${email} is an administrator.`);
    return 0;
  },
};
