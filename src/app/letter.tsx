export { LetterScreen as default } from '@/features/keepsakes/ComposerScreens';
