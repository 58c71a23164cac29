const MOST_REMEMBERED = 2000;

/** A million bills share a few labels and a few hundred dates, so each is worked out once. */
export function remembering<Value extends object | string>(work: (text: string) => Value) {
  const known = new Map<string, Value>();
  return (text: string): Value => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(text, (value = work(text)));
    }
    return value;
  };
}
