export { ReviewScreen as default } from '@/features/form-check/review/ReviewScreen';
