export const opensOffline: boolean = window.isSecureContext;

export function keepOfflineCopy(onUpdate: (apply: () => void) => void): void {
  if (__DEV__ || !navigator.serviceWorker) return;
  navigator.serviceWorker.register('/sw.js').then(
    (registration) => registration && watch(registration, onUpdate),
    // With no network the copy from last time goes on serving.
    () => {},
  );
}

function watch(
  registration: ServiceWorkerRegistration,
  onUpdate: (apply: () => void) => void,
): void {
  const offerWaiting = () => {
    const { waiting, active } = registration;
    if (!waiting || !active) return;
    onUpdate(() => {
      navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  };
  const followInstall = () =>
    registration.installing?.addEventListener('statechange', offerWaiting);
  offerWaiting();
  followInstall();
  registration.addEventListener('updatefound', followInstall);
  // An installed app can stay open for weeks without a page load.
  window.addEventListener('focus', () => registration.update().catch(() => {}));
}
