export { MapScreen as default } from '@/features/stations/map/MapScreen';
