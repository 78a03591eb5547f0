import type { z } from "zod";
import { MAX_JSON_BYTES } from "@/domain/limits";
import type { ErrorBody } from "@/domain/wire/common";
import { isOutage } from "@/server/db/outage";
import { describeError, type Log } from "@/server/log";

/** An answer of no, with a message fit to show a person. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export const badField = (path: string, message: string) =>
  new Refusal(400, "bad_input", message, { [path]: message });
export const forbidden = (message: string, code = "forbidden") => new Refusal(403, code, message);
/** Also the answer for what belongs to someone else, so that it reveals nothing. */
export const notFound = (what: string) =>
  new Refusal(404, "not_found", `We couldn't find that ${what}.`);
export const conflict = (code: string, message: string) => new Refusal(409, code, message);

// Schemas word their own rules. What is left are wrong shapes, which must name their field.
const wordShape: z.core.$ZodErrorMap = (issue) => {
  const name = issue.path?.length ? `"${issue.path.join(".")}"` : "The request";
  if (issue.input === undefined) return `${name} is missing.`;
  if (issue.code === "invalid_type") return `${name} must be of type ${issue.expected}.`;
  if (issue.code === "invalid_value") return `${name} must be one of: ${issue.values.join(", ")}.`;
  if (issue.code === "too_big") return `${name} is over its limit of ${issue.maximum}.`;
  if (issue.code === "too_small") return `${name} is under its minimum of ${issue.minimum}.`;
  return `${name} is not valid.`;
};

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: wordShape });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 20);
  const fields = Object.fromEntries(
    issues.map((issue) => [issue.path.join("."), issue.message] as const).reverse(),
  );
  throw new Refusal(400, "bad_input", issues[0]?.message ?? "That is not valid.", fields);
}

/** Whatever was thrown, as the answer to give. Faults of ours are logged. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) {
    return new Refusal(503, "unavailable", "Lineup is briefly unavailable. Try again in a moment.");
  }
  // Express and its body parser mark a request that they can't read with a 4xx status.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) {
    return new Refusal(413, "too_large", `A request can be up to ${MAX_JSON_BYTES / 1000} kB.`);
  }
  if (status >= 400 && status < 500) {
    return new Refusal(
      400,
      "bad_input",
      "That request could not be read. Check its URL and its JSON.",
    );
  }
  log.error(describeError(error), "unexpected error");
  return new Refusal(500, "server_error", "Something went wrong on our side. Try again.");
}
