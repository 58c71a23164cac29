import * as z from 'zod';

/** Every refusal has a code and a message. Some carry more, such as `attemptsLeft`. */
export const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  /** The input that the message belongs beside. */
  field: z.string().optional(),
});

export type ErrorBody = z.output<typeof errorBody>;
