export interface Favourite {
  stationId: string;
  /** An ISO date and time. */
  addedAt: string;
  position: number;
}
