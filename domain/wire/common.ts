import { z } from "zod";
import { MAX_PAGE_SIZE, PAGE_SIZE } from "@/domain/limits";
import { textProblem } from "@/domain/text";
import { isLocalDate } from "@/domain/time";

export const Id = z.guid({ error: "This must be a uuid." }).toLowerCase();
export const Cents = z.int().nonnegative();
export const Instant = z.iso.datetime();

/** An instant sent to the server, read as milliseconds. */
export const InstantInput = z.iso
  .datetime({ offset: true, error: "Give a time like 2027-06-15T16:00:00Z." })
  .transform((value) => Date.parse(value))
  .refine(
    (instant) => instant >= Date.UTC(2001, 0) && instant < Date.UTC(2999, 0),
    "That year is out of range.",
  );

export const DateText = z.string().refine(isLocalDate, "Give a date like 2027-06-15.");

/** Reports a rule from domain/, which forms use too, as a schema's issue. */
export const obeying =
  <Value>(problemWith: (value: Value) => string | undefined) =>
  (value: Value, context: z.RefinementCtx) => {
    const message = problemWith(value);
    if (message) context.addIssue({ code: "custom", message });
  };

const limitedText = (max: number, required: boolean) =>
  z
    .string()
    .trim()
    .superRefine(obeying((value) => textProblem(value, max, required)))
    .meta({ maxLength: max });

/** A person's text, trimmed. */
export const text = (max: number) => limitedText(max, false);
export const requiredText = (max: number) => limitedText(max, true);
/** Absent, null and blank all read as null. */
export const optionalText = (max: number) =>
  text(max)
    .nullish()
    .transform((value) => value || null);

const pageSize = `A page holds 1 to ${MAX_PAGE_SIZE} items.`;
export const PageQuery = z.object({
  limit: z.coerce
    .number<number>({ error: pageSize })
    .int(pageSize)
    .min(1, pageSize)
    .max(MAX_PAGE_SIZE, pageSize)
    .default(PAGE_SIZE),
  cursor: z.string().max(200).optional(),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const Done = z.object({ ok: z.literal(true) });
export const Link = z.object({ url: z.string() });

export const Person = z.object({
  id: Id,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof Person>;

export const ErrorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
