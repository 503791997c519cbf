export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/RenderErrorScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

/** A link to a modal opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
