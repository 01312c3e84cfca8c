export { BuilderScreen as default } from '@/features/races/builder/BuilderScreen';
