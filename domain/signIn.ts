/** How the app signs in at the portal: an authorization code with PKCE. Paths are from the site's origin. */
export const SIGN_IN = {
  clientId: 'race-entry-app',
  scopes: ['profile', 'offline_access'],
  authorizePath: '/portal/auth/oauth2/authorize',
  tokenPath: '/portal/auth/oauth2/token',
  revokePath: '/portal/auth/oauth2/revoke',
  appScheme: 'raceentry',
  /** The portal sends the runner back to `raceentry://signed-in`, or on the web to `/signed-in`. */
  returnPath: 'signed-in',
} as const;
