const LINGER_MS = 5000;

/** Adds a line to the live region in public/index.html. */
export function announce(message: string): void {
  const line = Object.assign(document.createElement("p"), { textContent: message });
  document.getElementById("announcements")?.append(line);
  setTimeout(() => line.remove(), LINGER_MS);
}
