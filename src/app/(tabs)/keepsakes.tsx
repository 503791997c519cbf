export { KeepsakesScreen as default } from '@/features/keepsakes/KeepsakesScreen';
