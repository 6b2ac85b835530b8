import { z } from "zod";

const MIN_AUTH_SECRET_LENGTH = 32;

function createUrlSchema(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join("|")})$`),
    error: `must be a URL with the scheme ${protocols.join(" or ")}`,
    abort: true,
  });
}

const originSchema = createUrlSchema("https", "http")
  .refine(
    (url) => new URL(url).href === `${new URL(url).origin}/`,
    "must be an origin, with no path, query or credentials",
  )
  .transform((url) => new URL(url).origin);

const integerSchema = z.string().regex(/^\d+$/, "must be a non-negative integer").transform(Number);

const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
  .pipe(
    z.array(
      z
        .string()
        .regex(
          /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
          "must be comma-separated SHA-256 fingerprints, each 32 colon-separated hexadecimal bytes",
        ),
    ),
  );

export const cliEnvironmentSchema = z.object({
  DATABASE_URL: createUrlSchema("postgresql", "postgres"),
});

export const serverEnvironmentSchema = cliEnvironmentSchema.extend({
  PUBLIC_URL: originSchema,
  AUTH_SECRET: z.string().min(MIN_AUTH_SECRET_LENGTH),
  SMTP_URL: createUrlSchema("smtps", "smtp"),
  MAIL_FROM: z.string().includes("@"),
  PUSH_RELAY_URL: originSchema,
  PUSH_RELAY_TOKEN: z.string().optional(),
  CONTACT_EMAIL: z.email(),
  TRUSTED_PROXY_COUNT: integerSchema,
  APP_ID: z.string().default("app.decivino"),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must be 10 capital letters or digits")
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
  APP_STORE_URL: createUrlSchema("https").optional(),
  PLAY_STORE_URL: createUrlSchema("https").optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: integerSchema.pipe(z.number().max(65_535)).default(3000),
  LOG_LEVEL: z.enum(["fatal", "error", "warn", "info", "debug", "trace", "silent"]).default("info"),
});

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Record<string, string | undefined>,
): z.output<Schema> {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.safeParse(setVariables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in setVariables ? `${name}: ${message}` : `${name} is required`;
  });
  throw new Error(["Invalid environment:", ...lines].join("\n  "));
}
