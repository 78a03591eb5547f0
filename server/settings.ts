import { resolve } from "node:path";
import { z } from "zod";
import { SEEDS } from "./demo/seed";

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  /** A PostgreSQL URL, `memory`, or nothing for the embedded database in `dataDir`. */
  databaseUrl?: string;
  /** Where people reach this server. Without it, links are relative. */
  publicUrl?: string;
  supportEmail: string;
  rateLimits: boolean;
  logLevel: string;
  /** Other sites whose pages may call the API. */
  corsOrigins?: string[];
  /** How many proxies stand in front. Their X-Forwarded-For is believed. */
  proxyHops?: number;
}

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
const LOOPBACK_NAMES = ["localhost", "127.0.0.1", "[::1]"];

const wholeNumber = (max: number) => {
  const error = `a whole number from 0 to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(max, { error });
};

const origin = (error: string) =>
  z
    .url({ protocol: /^https?$/, error, abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, { error })
    .transform((url) => new URL(url).origin);

const postgresUrl = (error: string) => z.string({ error }).regex(/^postgres(ql)?:\/\//, { error });

const POSTGRES = "a PostgreSQL URL, such as postgres://lineup:secret@db.example.com/lineup";
const PUBLIC = "the https address where people reach Lineup, such as https://lineup.example.com";
const ORIGINS = "origins separated by commas, such as https://www.example.com";
const SENDER = "the sender of Lineup's mail, such as Lineup <hello@example.com>";

const supportEmail = z.email({ error: "the email address where people can get help" });

const Storage = z.object({
  DATABASE_URL: postgresUrl(POSTGRES),
  DATA_DIR: z.string().default(".data"),
  LOG_LEVEL: z.enum(LOG_LEVELS, { error: `one of ${LOG_LEVELS.join(", ")}` }).default("info"),
});

const Listening = Storage.extend({
  PORT: wholeNumber(65_535).default(3000),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(",").map((item) => item.trim()))
    .pipe(z.array(origin(ORIGINS)))
    .default([]),
});

const Demo = Listening.extend({
  DATABASE_URL: z
    .string()
    .regex(/^(memory$|postgres(ql)?:\/\/)/, { error: `"memory" or ${POSTGRES}` })
    .optional(),
  DEMO_SEED: z.enum(SEEDS, { error: `one of ${SEEDS.join(", ")}` }).default("sample"),
  RATE_LIMITS: z.enum(["on", "off"], { error: "on or off" }).default("on"),
  SUPPORT_EMAIL: supportEmail.default("support@example.com"),
});

const Live = Listening.extend({
  HOST: z.string().default("127.0.0.1"),
  TRUST_PROXY: wholeNumber(10).default(0),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "your mail server's URL, such as smtps://user:secret@smtp.example.com",
  }),
  MAIL_FROM: z.string({ error: SENDER }).regex(/\S@\S/, { error: SENDER }),
  // Over plain HTTP, anyone on the path could read people's sign-ins.
  PUBLIC_URL: origin(PUBLIC).refine(
    (url) => url.startsWith("https:") || LOOPBACK_NAMES.includes(new URL(url).hostname),
    { error: PUBLIC },
  ),
  SUPPORT_EMAIL: supportEmail,
  PAYMENT_PROCESSOR: z.string({ error: "the path of your PaymentProcessor module" }),
});

/** Names every setting that is wrong, and never quotes a value, which may hold a password. */
function read<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, text]) => text?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) => {
    const fault = String(name) in given ? "is not valid" : "is missing";
    return `  ${String(name)} ${fault}. Set it to ${message}`;
  });
  throw new Error(["These settings need attention:", ...new Set(problems)].join("\n"));
}

const storage = (values: z.output<typeof Storage | typeof Demo>) => ({
  databaseUrl: values.DATABASE_URL,
  dataDir: resolve(values.DATA_DIR),
  logLevel: values.LOG_LEVEL,
});

/** For commands that work on the live data without serving it. */
export function readStorageSettings(environment: Environment) {
  const values = read(Storage, environment);
  return { ...storage(values), databaseUrl: values.DATABASE_URL };
}

export function readDemoSettings(environment: Environment, { lan = false }) {
  const values = read(Demo, environment);
  return {
    ...storage(values),
    host: lan ? "0.0.0.0" : "127.0.0.1",
    port: values.PORT,
    corsOrigins: values.CORS_ORIGINS,
    supportEmail: values.SUPPORT_EMAIL,
    rateLimits: values.RATE_LIMITS === "on",
    seed: values.DEMO_SEED,
  };
}

export function readLiveSettings(environment: Environment) {
  const values = read(Live, environment);
  return {
    ...storage(values),
    host: values.HOST,
    port: values.PORT,
    corsOrigins: values.CORS_ORIGINS,
    proxyHops: values.TRUST_PROXY,
    publicUrl: values.PUBLIC_URL,
    supportEmail: values.SUPPORT_EMAIL,
    rateLimits: true,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    processorPath: resolve(values.PAYMENT_PROCESSOR),
  };
}
