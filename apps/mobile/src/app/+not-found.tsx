export { LostScreen as default } from '@/navigation/lost-screen';
