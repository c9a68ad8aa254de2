import { APPLE_RETURN_URL, GOOGLE_RETURN_URL } from '@/services/identity/return-urls';

/** Android also delivers sign-in redirects to the router, which would show the not-found screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return [APPLE_RETURN_URL, GOOGLE_RETURN_URL].some((url) => path.startsWith(url)) ? null : path;
}
