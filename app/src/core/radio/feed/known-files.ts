import type { Connection } from './connection';

const KEPT_ENDINGS = 20;

/** Files that a station has served in place of its broadcast, so that none plays over and over. */
export class KnownFiles {
  private readonly urls = new Set<string>();
  /** A short file that declares no length shows as two connections that ended alike. */
  private readonly endings: { first?: number; digest: number; isFile: boolean }[] = [];

  notePlayed(url: string): void {
    this.urls.add(url);
  }

  noteEnd(connection: Connection): void {
    if (connection.isFile) this.notePlayed(connection.lead.url);
    if (!connection.pace) return;
    const { firstFingerprint: first, digest } = connection;
    const isFile = connection.isFile || this.endings.some((ending) => ending.digest === digest);
    this.endings.unshift({ first, digest, isFile });
    this.endings.splice(KEPT_ENDINGS);
  }

  has(connection: Connection): boolean {
    if (connection.isFile && this.urls.has(connection.lead.url)) return true;
    return Boolean(this.endingLike(connection)?.isFile);
  }

  /** An advert that opens every connection looks the same, until the broadcast follows it. */
  mayHave(connection: Connection): boolean {
    return this.endingLike(connection) !== undefined;
  }

  private endingLike({ firstFingerprint }: Connection): (typeof this.endings)[number] | undefined {
    return this.endings.find(({ first }) => first === firstFingerprint);
  }
}
