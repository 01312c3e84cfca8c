export { LogScreen as default } from '@/features/player/LogScreen';
