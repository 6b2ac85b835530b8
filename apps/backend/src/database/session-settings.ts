/** What the type parsers and the locking rely on. A server, database or role can default otherwise. */
export const SESSION_SETTINGS_SQL = `
  set datestyle = 'ISO, YMD';
  set intervalstyle = 'postgres';
  set timezone = 'UTC';
  set client_encoding = 'UTF8';
  set extra_float_digits = 1;
  set standard_conforming_strings = on;
  set default_transaction_isolation = 'read committed'`;
