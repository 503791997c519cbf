export { LetterTextScreen as default } from '@/features/keepsakes/letters/LetterTextScreen';
