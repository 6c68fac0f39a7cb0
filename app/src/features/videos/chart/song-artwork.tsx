import { videoOfSong, type ChartSong } from '@greek-radio/domain/models/video';
import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { stationColours } from '@/theme/station-colours';
import { VideoThumbnail } from '@/views/videos/video-thumbnail';

const GROOVES = [32, 25];

/** A square from the song's video, or else a record in a colour that stays with its artist. */
export function SongArtwork({ song, size }: { song: ChartSong; size: number }): ReactNode {
  const video = videoOfSong(song);
  if (video) return <VideoThumbnail video={video} style={{ width: size, aspectRatio: 1 }} />;
  const { tile, disc, light } = stationColours(song.artist);
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Rect x={-50} y={-50} width={100} height={100} rx={800 / size} fill={tile} />
      <Circle r={40} fill={disc} />
      {GROOVES.map((radius) => (
        <Circle key={radius} r={radius} fill="none" stroke={tile} strokeOpacity={0.5} />
      ))}
      <Circle r={14} fill={light.page} />
      <Circle r={3} fill={disc} />
    </Svg>
  );
}
