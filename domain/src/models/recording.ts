export interface Recording {
  id: string;
  kind: 'broadcast' | 'voice';
  stationId?: string;
  title: string;
  /** Relative to the recordings folder, whose absolute path can change between app versions. */
  filePath: string;
  durationSec: number;
  sizeBytes: number;
  /** An ISO date and time. */
  createdAt: string;
  state: 'recording' | 'saved' | 'failed';
}
