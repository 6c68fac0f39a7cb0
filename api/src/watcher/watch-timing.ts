/** The watcher's periods, in milliseconds. Tests shorten them. */
export interface WatchTiming {
  /** Between probes of a ranked station. */
  rankedEveryMs: number;
  /** Between probes of any other station, while song searches go on. */
  othersEveryMs: number;
  /** How long a song search keeps the unranked stations probed. */
  searchKeepsMs: number;
  /** A title that no read has confirmed for this long is dropped. */
  titleLifeMs: number;
  /** The deadline of a probe. */
  patienceMs: number;
  /** How often the watcher looks for work that is due. A host gets one probe a tick at most. */
  tickMs: number;
}

export const WATCH_TIMING: WatchTiming = {
  rankedEveryMs: 30_000,
  othersEveryMs: 60_000,
  searchKeepsMs: 600_000,
  titleLifeMs: 180_000,
  patienceMs: 10_000,
  tickMs: 100,
};
