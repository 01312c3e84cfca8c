export { RacesScreen as default } from '@/features/races/RacesScreen';
