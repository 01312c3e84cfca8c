export { ReelScreen as default } from '@/features/reel/ReelScreen';
