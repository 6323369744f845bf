export const ACCENTS = {
  yellow: "#F2CD5C",
  orange: "#FF9F4A",
  red: "#A81C2A",
  pink: "#FF9BC2",
  purple: "#5B2FC2",
  blue: "#1450B4",
  teal: "#45D3C5",
  green: "#7FD68F",
  slate: "#B4BFD4",
} as const;

export type AccentKey = keyof typeof ACCENTS;

export const ACCENT_KEYS = Object.keys(ACCENTS) as AccentKey[];

/** The accent that a stored key names, or the first if it names none. */
export function accentKeyOf(stored: string): AccentKey {
  return ACCENT_KEYS.find((key) => key === stored) ?? ACCENT_KEYS[0];
}
