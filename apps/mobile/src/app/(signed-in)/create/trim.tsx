export { TrimScreen as default } from '@/screens/trim/trim-screen';
