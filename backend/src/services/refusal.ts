import type { Translated } from '@neeljyot/domain/language';

/**
 * A rule said no. The API answers with the status and the caller's language; the office prints the
 * English. `details` join the answer as they are, so amounts in them are rupees, and `field` names
 * the input that the message belongs beside.
 */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Translated,
    readonly details: Record<string, unknown> = {},
  ) {
    super(text.en);
  }
}

/** Also the answer for someone else's object, whose existence is theirs to know. */
export const notFound = () =>
  new Refusal(404, 'not_found', {
    en: 'We could not find that.',
    gu: 'તે અમને મળ્યું નથી.',
    hi: 'वह हमें नहीं मिला।',
  });
