const closers = [];

/** Runs after the test, last opened first. */
export const closeAfterTest = (close) => closers.unshift(close);

export async function closeEverything() {
  for (const close of closers.splice(0)) await close();
}
