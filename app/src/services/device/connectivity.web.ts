export function watchConnection(
  listener: (connected: boolean) => void,
): () => void {
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
