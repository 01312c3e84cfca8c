export { ChallengeScreen as default } from '@/features/social/ChallengeScreen';
