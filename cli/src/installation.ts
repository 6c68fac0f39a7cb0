/** What the launcher knows about this copy of the program. */
export interface Installation {
  /** The package's `data/` folder. */
  dataDir: string;
  /** The app's browser build. */
  webRoot: string;
  /** What the user types to start the demo. */
  demoCommand: string;
}
