export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const tell = () => onChange(navigator.onLine);
  addEventListener("online", tell);
  addEventListener("offline", tell);
  tell();
  return () => {
    removeEventListener("online", tell);
    removeEventListener("offline", tell);
  };
}
