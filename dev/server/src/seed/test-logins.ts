/** E-mail addresses of the sample accounts. They sign in like any other, with a mailed code. */
export const TEST_LOGINS = {
  member: "member@decivino.test",
  operator: "operator@decivino.test",
  staff: "staff@decivino.test",
  admin: "admin@decivino.test",
} as const;
