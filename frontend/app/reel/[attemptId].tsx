export { ReelScreen as default } from '@/features/races/reel/ReelScreen';
