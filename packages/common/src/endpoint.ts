import type { z } from "zod";

export type OperatedResource = "venue" | "wine" | "event" | "rating" | "report";

export type OperatorAccess = { operatorOf: OperatedResource; isOwnerRequired?: boolean };

/**
 * - `public`: anyone; a token is not read.
 * - `personalized`: anyone; a valid token tailors the result.
 * - `member`: any signed-in user.
 * - `contributor`: a signed-in user who is not suspended.
 * - `operator`: an operator of any venue, or an administrator.
 * - `{ operatorOf }`: an operator of the venue that owns the resource in the `id` path parameter,
 *   or an administrator. `isOwnerRequired` excludes the venue's staff.
 * - `admin`: an administrator.
 *
 * Suspended operators and administrators can read but not write.
 */
export type AccessLevel =
  GuestAccessLevel | "member" | "contributor" | "operator" | OperatorAccess | "admin";
export type GuestAccessLevel = "public" | "personalized";

export type Endpoint = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI notation: `/venues/{id}`. Each parameter is a record ID. */
  path: string;
  summary: string;
  /** Both documents and enforces who may call the route. */
  access: AccessLevel;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Accepts a raw body of any Content-Type. */
  maxUploadBytes?: number;
  /** Properties that this schema does not name are removed. Without a schema the status is 204. */
  response?: z.ZodType;
  status?: 200 | 201;
  /** A second status whose body can match `response`. The handler builds that response itself. */
  alternateResponse?: { status: number; description: string };
};

export type Resource = Record<string, Endpoint>;

export const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

export type PathParameterNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? [Name, ...PathParameterNames<Rest>]
  : [];

export type EndpointResult<Declaration> = Declaration extends { response: infer Schema }
  ? z.output<Schema>
  : void;
