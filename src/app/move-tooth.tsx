export { MoveToothScreen as default } from '@/features/moveTooth/MoveToothScreen';
