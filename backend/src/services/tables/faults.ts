import { formatNumber } from '@neeljyot/domain/numbers';

import { counted, officeRefusal } from '../office-refusal';

export interface Fault {
  line: number;
  column?: string;
  cause: string;
}

export const MOST_FAULTS_SHOWN = 5000;
const LONGEST_QUOTE = 40;

/** A file's own text, made short enough to repeat in a message. */
export function quoted(text: string): string {
  return JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
}

const describe = ({ line, column, cause }: Fault) =>
  `line ${line}${column ? `, column ${column}` : ''}: ${cause}`;

/** Everything that is wrong with one file, so that a clerk can mend it in one sitting. */
export class Faults {
  private readonly shown: Fault[] = [];
  count = 0;

  add(fault: Fault): void {
    if (this.count++ < MOST_FAULTS_SHOWN) this.shown.push(fault);
  }

  refuseIfAny(): void {
    if (this.count === 0) return;
    const unshown = this.count - this.shown.length;
    const lines = [
      `The file has ${counted(this.count, 'error')}. Nothing was changed.`,
      ...this.shown.sort((a, b) => a.line - b.line).map(describe),
      ...(unshown > 0 ? [`…and ${formatNumber(unshown)} more.`] : []),
    ];
    throw officeRefusal(lines.join('\n'));
  }
}
