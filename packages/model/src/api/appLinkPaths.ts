/** The starts of the paths that open a phone's app. Any more could steal a browser's sign-in. */
export const appLinkPaths = ['/join/', '/groups/', '/reset-password', '/verify-email'];
