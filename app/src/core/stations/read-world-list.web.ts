/** A browser downloads the list as a file of its own, so that a start does not wait for it. */
export async function readWorldList(): Promise<unknown> {
  return (await import('../../../../data/world-stations.json')).default;
}
