export { NewStationScreen as default } from '@/features/stations/form/NewStationScreen';
