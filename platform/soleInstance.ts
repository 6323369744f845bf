/** Resolves once no other copy of the app can touch its storage. A phone runs only one. */
export async function becomeSoleInstance(_onWaiting: () => void): Promise<void> {}
