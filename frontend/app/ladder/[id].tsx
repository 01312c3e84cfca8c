export { LadderScreen as default } from '@/features/train/ladders/LadderScreen';
