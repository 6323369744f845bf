/** On the web, expo-sensors says that it has an accelerometer and then throws. */
export function watchMotion(_onSample: unknown): () => void {
  return () => {};
}
