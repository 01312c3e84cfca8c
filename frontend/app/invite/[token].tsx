export { InviteScreen as default } from '@/features/account/InviteScreen';
