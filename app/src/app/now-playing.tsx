export { NowPlayingScreen as default } from '@/features/player/now-playing-screen';
