import * as z from 'zod';

import { instant, isoDate } from './fields';

/** What has happened to a request, a complaint or a connection, oldest first. */
export const historyOf = <const Events extends readonly string[]>(events: Events) =>
  z.array(
    z.object({
      status: z.enum(events),
      at: instant,
      /** The office's own words, or empty. */
      note: z.string(),
      /** The day of the visit that this entry set or asked for. */
      date: isoDate.nullable(),
    }),
  );
