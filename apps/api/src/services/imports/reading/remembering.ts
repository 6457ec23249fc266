const MOST_REMEMBERED = 4000;

/**
 * Works out a value once for each text. Most columns repeat a few texts, and sharing one result among their rows saves
 * both time and memory.
 */
export function remembering<Value>(valueOf: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    const value = known.get(text) ?? valueOf(text);
    if (known.size < MOST_REMEMBERED) known.set(text, value);
    return value;
  };
}
