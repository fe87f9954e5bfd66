export { CallingPointScreen as default } from '@/features/stations/presentation/calling-point-screen';
