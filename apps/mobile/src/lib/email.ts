export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

/** Catches typing mistakes only; the server decides whether an address is valid. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email);
}
