// Both schemes are registered in app.config.ts.
export const APPLE_RETURN_URL = 'whozit://auth/apple';
export const GOOGLE_RETURN_URL = 'app.whozit:/oauthredirect';
