export { ShareCardScreen as default } from '@/features/keepsakes/ComposerScreens';
