/** Reports hold no names, numbers, codes or tokens. Neither method ever throws. */
export interface CrashReporter {
  recordError(error: Error): void;
  /** A non-fatal event, such as a failed payment. `cause` is a word from a fixed list. */
  recordEvent(name: string, cause: string): void;
}
