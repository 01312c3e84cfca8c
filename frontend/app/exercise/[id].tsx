export { ExerciseScreen as default } from '@/features/train/exercise/ExerciseScreen';
