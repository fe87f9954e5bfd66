export { EditFavouriteScreen as default } from '@/features/favourites/presentation/edit-favourite-screen';
