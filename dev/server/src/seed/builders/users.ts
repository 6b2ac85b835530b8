import type { UserRecord } from "@decivino/backend/models/records";
import { createUserRecord } from "@decivino/backend/models/user.model";
import { LANGUAGES, type Language } from "@decivino/validators";
import { MEMBER_NAMES } from "../content/member-names";
import { TEST_LOGINS } from "../test-logins";
import { createSampleId, createSlug } from "./identifiers";
import { ACCOUNT_AGE_DAYS, subtractDays } from "./timestamps";

export type SampleUsers = {
  members: UserRecord[];
  testUsers: Record<keyof typeof TEST_LOGINS, UserRecord>;
};

export function buildUser(
  displayName: string,
  language: Language,
  now: Date,
  email = `${createSlug(displayName)}@example.com`,
): UserRecord {
  return {
    ...createUserRecord(email, language, subtractDays(now, ACCOUNT_AGE_DAYS)),
    id: createSampleId("user", email),
    displayName,
  };
}

export function buildUsers(now: Date): SampleUsers {
  return {
    members: LANGUAGES.flatMap((language) =>
      MEMBER_NAMES[language].map((name) => buildUser(name, language, now)),
    ),
    testUsers: {
      member: buildUser("Tereza Malá", "en", now, TEST_LOGINS.member),
      operator: buildUser("Viktor Hrubý", "en", now, TEST_LOGINS.operator),
      staff: buildUser("Šimon Vrba", "en", now, TEST_LOGINS.staff),
      admin: { ...buildUser("Anna Veselá", "en", now, TEST_LOGINS.admin), isAdmin: true },
    },
  };
}
