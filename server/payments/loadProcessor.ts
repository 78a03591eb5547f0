import { existsSync } from "node:fs";
import { pathToFileURL } from "node:url";
import { z } from "zod";
import type { PaymentProcessor } from "./processor";

const Outcome = z.discriminatedUnion("ok", [
  z.object({ ok: z.literal(true), reference: z.string().min(1) }),
  z.object({ ok: z.literal(false), message: z.string().min(1) }),
]);
const url = z.string().min(1);

/** Every method, and what it must answer. */
const ANSWERS = {
  listPaymentMethods: z.array(z.object({ token: z.string().min(1), label: z.string().min(1) })),
  startAddingPaymentMethod: z.object({ url }),
  authorize: Outcome,
  capture: Outcome,
  release: Outcome,
  refund: Outcome,
  payout: Outcome,
  lookUp: Outcome.nullable(),
  startPayoutOnboarding: z.object({ accountId: z.string().min(1), url }),
  payoutsEnabled: z.boolean(),
} satisfies Record<keyof PaymentProcessor, z.ZodType>;

class MalformedAnswer extends Error {
  name = "MalformedAnswer";
}

type Methods = Record<string, (call: unknown) => unknown>;

/** An answer of the wrong shape throws, so it counts as unknown and never as paid or refused. */
export function checkedProcessor(candidate: unknown): PaymentProcessor {
  const methods = Object(candidate) as Methods;
  const missing = Object.keys(ANSWERS).filter((name) => typeof methods[name] !== "function");
  if (missing.length > 0) {
    throw new Error(`The PaymentProcessor module lacks these methods: ${missing.join(", ")}.`);
  }
  const checked = Object.entries(ANSWERS).map(([name, Answer]) => [
    name,
    async (call: unknown) => {
      const answer = Answer.safeParse(await methods[name]?.(call));
      if (answer.success) return answer.data;
      throw new MalformedAnswer(`${name} gave a wrong answer: ${z.prettifyError(answer.error)}`);
    },
  ]);
  return Object.fromEntries(checked);
}

/** The module's default export is the processor, or a function that makes it. */
export async function loadProcessor(path: string): Promise<PaymentProcessor> {
  if (!existsSync(path)) throw new Error(`There is no PaymentProcessor module at ${path}.`);
  let candidate: unknown;
  try {
    const module = await import(pathToFileURL(path).href);
    const exported = module.default ?? module;
    candidate = typeof exported === "function" ? await exported() : exported;
  } catch (error) {
    throw new Error(`The PaymentProcessor module at ${path} failed to load. ${String(error)}`);
  }
  return checkedProcessor(candidate);
}
