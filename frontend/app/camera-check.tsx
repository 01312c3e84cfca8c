export { CameraCheckScreen as default } from '@/features/camera-check/CameraCheckScreen';
