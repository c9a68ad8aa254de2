export { PickVideoScreen as default } from '@/screens/pick-video/pick-video-screen';
