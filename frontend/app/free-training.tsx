export { FreeTrainingScreen as default } from '@/features/free-training/FreeTrainingScreen';
