export { ChildFormScreen as default } from '@/features/children/ChildFormScreen';
