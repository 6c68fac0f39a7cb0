const MOST_REMEMBERED = 10_000;

/** Names and titles come up again and again. The memory is emptied whenever it is full. */
export function remembered<T extends object>(read: (text: string) => T): (text: string) => T {
  const results = new Map<string, T>();
  return (text) => {
    let result = results.get(text);
    if (!result) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(text, (result = read(text)));
    }
    return result;
  };
}
