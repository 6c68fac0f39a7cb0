export { Top50Screen as default } from '@/features/videos/top-50-screen';
