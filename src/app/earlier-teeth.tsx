export { EarlierTeethScreen as default } from '@/features/earlierTeeth/EarlierTeethScreen';
