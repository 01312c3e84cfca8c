export { RoutineScreen as default } from '@/features/train/routine/RoutineScreen';
