export type AddressKind = 'hls' | 'playlist' | 'direct';

/** What an address is, going by how its path ends. */
export function addressKind(url: string): AddressKind {
  const ending = /^[^/]*\/\/[^/?#]*\/[^?#]*\.(m3u8|m3u|pls)(?:[?#]|$)/i.exec(url)?.[1];
  if (!ending) return 'direct';
  return ending.toLowerCase() === 'm3u8' ? 'hls' : 'playlist';
}
