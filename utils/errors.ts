/** A failed call to the server. Its message is fit to show a person. */
export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 when no reply came, in which case a write may still have happened. */
    readonly status: number,
    readonly code: string,
    message: string,
    /** Each bad input's path, mapped to its problem. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export const errorMessage = (error: unknown) =>
  error instanceof ApiError ? error.message : "Something went wrong. Try again.";

/** True when the server never answered, so that the same request is worth sending again. */
export const wentUnanswered = (error: unknown) => error instanceof ApiError && error.status === 0;

/** A link named something that is gone, is someone else's, or is no id at all. */
export const isNotFound = (error: unknown) =>
  error instanceof ApiError && (error.status === 404 || error.status === 400);
