export { UnmatchedRoute as default } from '@/features/links/presentation/unmatched-route';
