export { BoardRoute as default } from '@/features/links/presentation/board-route';
