import type { Station } from '@greek-radio/domain/models/station';
import { RANKED_ENTRIES, UNRANKED_ENTRIES, type DemoEntry } from './demo-line-up';
import { demoRotation, type DemoSong } from './demo-rotation';
import { startStandins, type StandinServer } from './standin-server';

export interface DemoStations {
  stations: Station[];
  close(): Promise<void>;
}

/** A small catalogue of stand-ins that play `songs`. Ids are the same on every run; ports are not. */
export async function startDemoStations(options: {
  songs: readonly DemoSong[];
  audioDir?: string;
}): Promise<DemoStations> {
  const server = await startStandins({ audioDir: options.audioDir });
  try {
    const stations = [...RANKED_ENTRIES, ...UNRANKED_ENTRIES].map((entry, place) =>
      addStation(server, entry, place, options.songs),
    );
    return { stations, close: server.close };
  } catch (error) {
    await server.close();
    throw error;
  }
}

function addStation(
  server: StandinServer,
  entry: DemoEntry,
  place: number,
  songs: readonly DemoSong[],
): Station {
  const { id, name, genres } = entry;
  const rotation = demoRotation(songs, place);
  const alternateStreams = entry.alternates?.map((stream, index) => {
    const { streamUrl, bitrateKbps, codec } = server.add(`${id}-${index + 1}`, {
      ...rotation,
      ...stream,
    }).station;
    return { url: streamUrl, bitrateKbps, codec };
  });
  const station = {
    name,
    genres,
    ...entry.place,
    ...(place < RANKED_ENTRIES.length && { rank: place + 1 }),
    ...(alternateStreams && { alternateStreams }),
    ...(entry.hasContacts && contacts(id)),
  };
  return server.add(id, { ...rotation, ...entry.stream, station }).station;
}

function contacts(id: string): Partial<Station> {
  return {
    producerEmail: `producer@${id}.example`,
    stationEmail: `studio@${id}.example`,
    // No Greek number begins with 0, so this rings nobody.
    producerPhone: '+30 000 000 0000',
  };
}
