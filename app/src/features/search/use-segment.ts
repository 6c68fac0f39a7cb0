import { useState } from 'react';
import { SEGMENTS, type Search, type Segment } from './use-search';

/**
 * The open segment, and the way to choose one. Until the listener chooses, a segment that found
 * nothing gives way to the next. One that has shown rows stays for as long as the query does.
 */
export function useSegment(search: Search): [Segment, (chosen?: Segment) => void] {
  const { query, isSweeping } = search;
  const [chosen, choose] = useState<Segment>();
  const [settled, settle] = useState<{ query: string; segment?: Segment }>({ query });
  const likeliest =
    SEGMENTS.find((one) => search[one].items?.length !== 0) ??
    (isSweeping ? 'playing' : 'stations');

  if (settled.query !== query) settle({ query });
  else if (!settled.segment && search[likeliest].items?.length) {
    settle({ query, segment: likeliest });
  }
  return [chosen ?? settled.segment ?? likeliest, choose];
}
