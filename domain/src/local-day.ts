import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './dates';

// A date picker works in the phone's own zone, so a day crosses to it and back by its name, never
// as an instant. Noon is the hour that no change of the clocks skips.

export const localNoonOf = (date: IsoDate) => parseISO(`${date}T12:00`);

export const localDayOf = (chosen: Date): IsoDate => format(chosen, 'yyyy-MM-dd');
