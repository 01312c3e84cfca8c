export { OwnExerciseScreen as default } from '@/features/train/own/OwnExerciseScreen';
