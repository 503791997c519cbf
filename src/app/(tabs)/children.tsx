export { ChildrenScreen as default } from '@/features/children/ChildrenScreen';
