export { PrivacyScreen as default } from '@/features/me/PrivacyScreen';
