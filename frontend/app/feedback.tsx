export { FeedbackScreen as default } from '@/features/me/FeedbackScreen';
