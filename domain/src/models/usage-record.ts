export type NetworkKind = 'wifi' | 'cellular';

export interface UsageRecord {
  /** YYYY-MM-DD */
  date: string;
  network: NetworkKind;
  bytes: number;
}
