export { SongScreen as default } from '@/features/videos/song/song-screen';
