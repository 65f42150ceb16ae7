/** A value that outlasts reloading a browser tab, and no longer. Phones have no reload. */
export const acrossReload: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'> | undefined =
  globalThis.sessionStorage;
