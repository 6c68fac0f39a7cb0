import {
  playerStatusSchema,
  type PlayerCommand,
  type PlayerStatus,
} from '@greek-radio/domain/models/player-message';
import { Emitter } from '@/core/platform/emitter';
import { logFailure } from '@/core/platform/event-log';

const LOAD_LIMIT_MS = 10_000;
/** A page that has loaded and says nothing is an error page. */
const GREETING_LIMIT_MS = 1000;
const MAX_MESSAGE_LENGTH = 1000;

interface Listener {
  onStatus(status: PlayerStatus): void;
  onLost(cause: string): void;
}

/** The app's end of one loading of the player page. A web view shows `path` and reports here. */
export class PageLink {
  /** Any frame can post to a phone's web view, but only our page can read this. */
  readonly key = Math.random().toString(36).slice(2);
  readonly path: string;
  readonly commands = new Emitter<[PlayerCommand]>();
  isReady = false;
  private readonly unsent: PlayerCommand[] = [];
  private listener?: Listener;
  private deadline: ReturnType<typeof setTimeout>;

  /** With no `videoId` the page waits, ready for the first tap. */
  constructor(videoId: string | undefined, listener: Listener) {
    const query = videoId === undefined ? '' : `?videoId=${encodeURIComponent(videoId)}`;
    this.path = `/videos/player${query}#${this.key}`;
    this.listener = listener;
    this.deadline = setTimeout(() => this.noteLost('its page did not load'), LOAD_LIMIT_MS);
  }

  /** A page that is still loading gets it when it is ready. */
  send(command: PlayerCommand): void {
    if (this.isReady) this.commands.emit(command);
    else this.unsent.push(command);
  }

  /** Takes whatever arrives, and drops all but our page's well-formed statuses. */
  receive(message: unknown): void {
    const status = parseStatus(message);
    if (status?.key !== this.key) return;
    clearTimeout(this.deadline);
    this.isReady = true;
    for (const command of this.unsent.splice(0)) this.send(command);
    this.listener?.onStatus(status);
  }

  noteLoaded(): void {
    if (this.isReady) return;
    clearTimeout(this.deadline);
    this.deadline = setTimeout(() => this.noteLost('another page answered'), GREETING_LIMIT_MS);
  }

  noteLost(cause: string): void {
    const { listener } = this;
    this.end();
    listener?.onLost(cause);
  }

  end(): void {
    clearTimeout(this.deadline);
    this.listener = undefined;
  }
}

function parseStatus(message: unknown): PlayerStatus | undefined {
  if (typeof message !== 'string' || message.length > MAX_MESSAGE_LENGTH) return undefined;
  try {
    return playerStatusSchema.parse(JSON.parse(message));
  } catch (error) {
    logFailure('Reading a message in the video player', error);
    return undefined;
  }
}
