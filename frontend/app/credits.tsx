export { CreditsScreen as default } from '@/features/me/CreditsScreen';
