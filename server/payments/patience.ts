import type { Context } from "@/server/context";
import { Refusal } from "@/server/http/refusals";

// Under the app's 15 seconds, so that the app hears our answer instead of giving up first.
const PATIENCE_MS = 10_000;

/** Gives up waiting for the processor. The call itself may still take effect. */
export async function withinTime<Result>(call: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error("The processor timed out")), PATIENCE_MS);
  });
  try {
    return await Promise.race([call(), timeUp]);
  } finally {
    clearTimeout(timer);
  }
}

/** For calls that move no money, where a failure only means "try again". */
export const askProcessor = <Result>(ctx: Context, call: () => Promise<Result>) =>
  withinTime(call).catch((error: unknown) => {
    logProcessorError(ctx, error);
    throw new Refusal(
      503,
      "processor_unavailable",
      "The payment service isn't answering. Try again.",
    );
  });

/** A processor's own error text may quote a card token, so only its name is logged. */
export const logProcessorError = (ctx: Context, error: unknown, about: object = {}) =>
  ctx.log.warn(
    { ...about, error: error instanceof Error ? error.name : typeof error },
    "no answer from the processor",
  );
