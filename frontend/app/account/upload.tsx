export { UploadScreen as default } from '@/features/account/UploadScreen';
