/** The watcher's periods, in milliseconds. Tests shorten them. */
export interface WatchTiming {
  /** Between probes of a ranked station. */
  rankedEveryMs: number;
  /** Between probes of any other station, while song searches go on. */
  othersEveryMs: number;
  /** How long a song search keeps the unranked stations probed. */
  searchKeepsMs: number;
  /** How long a connection is held after the last `?listening=` request. */
  holdMs: number;
  /** A title that no read has confirmed for this long is dropped. */
  titleLifeMs: number;
  /** `?listening=` gives only a title confirmed within this time. */
  currentMs: number;
  /** The deadline of a probe, and the longest silence on a held connection. */
  patienceMs: number;
  /** How often the watcher looks for work that is due. A host gets one probe a tick at most. */
  tickMs: number;
}

export const WATCH_TIMING: WatchTiming = {
  rankedEveryMs: 30_000,
  othersEveryMs: 60_000,
  searchKeepsMs: 600_000,
  holdMs: 60_000,
  titleLifeMs: 180_000,
  currentMs: 8_000,
  patienceMs: 10_000,
  tickMs: 100,
};
