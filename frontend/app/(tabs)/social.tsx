export { SocialScreen as default } from '@/features/social/SocialScreen';
