/** A way for a stand-in to misbehave, or to be awkward as real stations are. */
export type Fault =
  /** Nothing listens on the station's port. Open connections are cut. */
  | 'refused'
  /** Status 404. Open connections are cut. */
  | 'not-found'
  /** Status 200 with HTML. Open connections are cut. */
  | 'web-page'
  /** HTML for agents with "Mozilla" in their name, as Shoutcast's root address gives. */
  | 'web-page-for-browsers'
  /** Accepts the connection and says nothing. Open connections fall silent. */
  | 'never-answers'
  /** Sends the burst, then keeps the socket open and silent until the fault is lifted. */
  | 'stalls'
  /** Sends the burst, then a TCP reset. */
  | 'resets'
  /** Sends the burst, then closes cleanly. */
  | 'ends'
  /** Sends bytes that are not audio under an audio content type. */
  | 'garbage'
  | 'redirect'
  /** With these three from the start, the station's address also ends in .pls, .m3u or .m3u8. */
  | 'pls'
  | 'm3u'
  | 'hls'
  /** Ogg Vorbis, with a new logical stream for each song and no ICY titles. */
  | 'chained-ogg'
  /** Shoutcast v1's `ICY 200 OK` status line. */
  | 'icy-status'
  /** A line among the headers that has no colon. */
  | 'odd-header'
  /** A 5 s file, with its length, in place of the broadcast. */
  | 'file'
  | 'no-metadata'
  | 'windows-1253';
