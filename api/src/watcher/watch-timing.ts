/** The watcher's periods, in milliseconds. Tests shorten them. */
export interface WatchTiming {
  /** Between reads of a station that feeds the chart, or a ranked one that phones ask about. */
  rankedEveryMs: number;
  /** Between reads of a ranked station, while song searches go on. */
  rankedInSearchEveryMs: number;
  /** Between reads of any other station, while song searches go on. */
  othersEveryMs: number;
  /** How long a song search keeps every station read. */
  searchKeepsMs: number;
  /** How long `?ids=` keeps a ranked station read. The app asks again every 2 minutes. */
  askKeepsMs: number;
  /** A title that no read has confirmed for this long is dropped. */
  titleLifeMs: number;
  /** The deadline of a probe. */
  patienceMs: number;
  /** How often the watcher looks for work that is due. A host gets one probe a tick at most. */
  tickMs: number;
}

export const WATCH_TIMING: WatchTiming = {
  // With a probe's deadline, this is the 2 minutes of a short song.
  rankedEveryMs: 110_000,
  rankedInSearchEveryMs: 30_000,
  othersEveryMs: 60_000,
  searchKeepsMs: 600_000,
  askKeepsMs: 300_000,
  titleLifeMs: 180_000,
  patienceMs: 10_000,
  tickMs: 100,
};
