export { AgeRestrictedScreen as default } from '@/screens/age-restricted/age-restricted-screen';
