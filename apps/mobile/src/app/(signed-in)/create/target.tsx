export { SelectTargetScreen as default } from '@/screens/select-target/select-target-screen';
