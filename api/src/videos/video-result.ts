import type { VideoResult } from '@greek-radio/domain/models/video';
import { isWebAddress, type LibraryEntry } from './library/library-entry';

export const videoPath = (route: 'media' | 'thumbnails', { videoId }: LibraryEntry): string =>
  `/videos/${route}/${encodeURIComponent(videoId)}`;

/** What the app may know of an entry: never where its files are. */
export function toVideoResult(video: LibraryEntry): VideoResult {
  const { videoId, title, artist, channel = artist, sample, thumbnail = '' } = video;
  const thumbnailUrl = isWebAddress(thumbnail) ? thumbnail : videoPath('thumbnails', video);
  return { videoId, title, artist, channel, thumbnailUrl, sample };
}
