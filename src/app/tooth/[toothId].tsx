export { ToothDetailScreen as default } from '@/features/tooth/ToothDetailScreen';
