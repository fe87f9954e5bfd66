export { LocatingScreen as default } from '@/features/launch/presentation/locating-screen';
