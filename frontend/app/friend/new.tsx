export { AddFriendScreen as default } from '@/features/social/AddFriendScreen';
