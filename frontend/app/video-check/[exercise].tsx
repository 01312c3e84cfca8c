export { VideoCheckScreen as default } from '@/features/video-check/VideoCheckScreen';
