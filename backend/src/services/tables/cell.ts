/** Why a value cannot be read, in words that follow the value: `"12,50" is not an amount`. */
export class Misread {
  constructor(readonly cause: string) {}
}

export interface Cell<Value> {
  /** How PostgreSQL holds the value while a file is checked. */
  sqlType: 'text' | 'integer' | 'bigint' | 'numeric' | 'float8' | 'date';
  /** Whether the column may be left out, or a cell of it empty. */
  optional?: boolean;
  /** Whether it takes three decimals, so that 43,675 has two meanings. */
  hasThousandths?: boolean;
  /** Is given trimmed text, never empty. */
  read: (text: string) => Value | Misread;
}

export const optional = <Value>(cell: Cell<Value>): Cell<Value | null> => ({
  ...cell,
  optional: true,
});
