export { CredentialsScreen as default } from '@/features/account/CredentialsScreen';
