import { StationSearch } from '@greek-radio/domain/matching/station-search';
import { matchScore, prepareQuery, prepareText } from '@greek-radio/domain/matching/text-match';
import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { HeardSongs } from './heard-songs';

/** The app has one search field, so the backend is also asked which station plays "Sfera". */
export class SearchIntent {
  private readonly stations: StationSearch;
  private readonly songs = new HeardSongs();

  constructor(stations: Station[]) {
    this.stations = new StationSearch(stations);
    this.stations.build();
  }

  noteTitle({ artist, rawTitle }: Track): void {
    if (artist) this.songs.add(rawTitle);
  }

  meansStation(text: string): boolean {
    const [best] = this.stations.search(text);
    if (!best) return false;
    const isRanked = best.rank !== undefined;
    const isName = this.stations.namesStation(text);
    if (isRanked && isName) return true;
    const isHalfTyped = isRanked && matchScore(prepareQuery(text), prepareText(best.name)) > 0;
    // Small stations are named for songs (Υπάρχω, Imagine), and a large one's half-typed name may
    // be a singer's whole one (Έλλη). What the stations have been playing settles it.
    return (isName || isHalfTyped) && !this.songs.haveWordsOf(text);
  }
}
