import type { ChartSong } from '@greek-radio/domain/models/video';
import type { Page } from '@playwright/test';
import samples from '../../data/videos/videos.json' with { type: 'json' };

const WEEK = [3, 5, 0, 4, 9, 7, 2];

/**
 * Answers for the Songs view with a whole week, which a test could not wait for. Every third song
 * has its sample video, and the stations are the stand-ins `a` and `b`.
 */
export async function serveWeekOfSongs(page: Page): Promise<void> {
  const json = samples.slice(0, 50).map(({ videoId, artist, title }, index): ChartSong => {
    const days = WEEK.map((_, day) => ({
      day: `2027-01-0${day + 1}`,
      plays: Math.ceil((WEEK[day]! * (50 - index)) / 8),
    }));
    const plays = days.reduce((sum, day) => sum + day.plays, 0);
    return {
      songId: `song-${videoId}`,
      artist,
      title,
      rank: index + 1,
      previousRank: [index + 3, undefined, index + 1, index][index % 4],
      plays,
      days,
      stations: [
        { stationId: 'b', plays: plays - 1 },
        { stationId: 'no-longer-listed', plays: 1 },
        { stationId: 'a', plays: 1 },
      ],
      ...(index % 3 === 0 && {
        videoId,
        thumbnailUrl: `/videos/thumbnails/${videoId}`,
        sample: true,
      }),
    };
  });
  await page.route('**/videos/top-greece?of=songs', (route) => route.fulfill({ json }));
}
