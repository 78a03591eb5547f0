export const lengthOf = (text: string) => [...text.trim()].length;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** What is wrong with a person's text, in words that a form and the server both show. */
export function textProblem(text: string, max: number, required = false): string | undefined {
  const length = lengthOf(text);
  if (required && length === 0) return "This can't be empty.";
  if (length > max) return `Use at most ${max.toLocaleString("en-US")} characters.`;
  if (UNSTORABLE.test(text)) return "This contains a character that can't be saved.";
  return undefined;
}

/** The form in which names are compared, so that "jose" finds "José". */
export const searchForm = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .trim();

export const normalEmail = (text: string) => text.trim().toLowerCase();

// No quotes, commas or brackets: a mail library could read those as a second address.
const EMAIL =
  /^[^\s\0-\x1f\uD800-\uDFFF@<>()[\]\\,;:"]+@([a-z0-9\u00a1-\ud7ff-]+\.)+[a-z0-9\u00a1-\ud7ff-]{2,}$/u;

export function emailProblem(text: string): string | undefined {
  const email = normalEmail(text);
  return email.length <= 254 && EMAIL.test(email)
    ? undefined
    : "Enter an email address, like you@example.com.";
}
