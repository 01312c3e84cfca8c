export { ResultScreen as default } from '@/features/races/result/ResultScreen';
