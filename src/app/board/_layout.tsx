export { BoardLayout as default } from '@/features/board/presentation/board-layout';
