export { StationScreen as default } from '@/features/stations/detail/StationScreen';
