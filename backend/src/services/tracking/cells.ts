import { tidyReference } from '@neeljyot/domain/tracking';

import { Misread, type Cell } from '../tables/cell';
import * as cell from '../tables/cells';
import { TRACKED_KINDS } from './kinds';

const PREFIXES = TRACKED_KINDS.map(({ prefix }) => `${prefix}-`);

export const referenceCell: Cell<string> = {
  sqlType: 'text',
  read(written) {
    const reference = tidyReference(written);
    return PREFIXES.some((prefix) => reference.startsWith(prefix))
      ? cell.identifier.read(reference)
      : new Misread(`does not start with ${PREFIXES.join(' or ')}`);
  },
};

const knownStatus = cell.oneOf(
  TRACKED_KINDS.flatMap(({ course }) => Object.keys(course.moves)),
  { canceled: 'cancelled' },
);

/** An unknown word is let through, to be refused with the moves that its own matter allows. */
export const statusCell: Cell<string> = {
  sqlType: 'text',
  read(written) {
    const known = knownStatus.read(written);
    return known instanceof Misread ? cell.identifier.read(written) : known;
  },
};

export const noteCell = cell.paragraphs(1000);
