import { router, type Href } from 'expo-router';

/** Pops the stack, or opens `fallbackRoute` when a link opened the screen without a history. */
export function navigateBackOrTo(fallbackRoute: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackRoute);
}

/** For signed-in screens, whose fallback is Home. */
export function navigateBack(): void {
  navigateBackOrTo('/');
}
