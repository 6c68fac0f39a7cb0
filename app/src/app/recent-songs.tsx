export { HeardSongsScreen as default } from '@/features/recent-songs/heard-songs-screen';
