export { RaceScreen as default } from '@/features/races/race/RaceScreen';
