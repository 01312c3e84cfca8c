export { NewChallengeScreen as default } from '@/features/social/NewChallengeScreen';
