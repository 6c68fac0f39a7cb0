import worldStations from '../../../../data/world-stations.json';

/** Metro's inline requires leave the list unread until this is first called. */
export async function readWorldList(): Promise<unknown> {
  return worldStations;
}
