export { EditStationScreen as default } from '@/features/stations/form/EditStationScreen';
