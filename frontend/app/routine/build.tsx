export { BuilderScreen as default } from '@/features/train/builder/BuilderScreen';
