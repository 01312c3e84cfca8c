export { RunScreen as default } from '@/features/races/RunScreen';
