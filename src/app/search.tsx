export { SearchScreen as default } from '@/features/stations/presentation/search-screen';
