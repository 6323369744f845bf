const MOMENT = {
  year: "numeric",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
  second: "2-digit",
} as const;

let formats: { offset: number; plain: Intl.DateTimeFormat; zoned: Intl.DateTimeFormat } | undefined;

/** A format is slow to make and keeps its zone, so they are made anew only when the zone changes. */
function currentFormats(): NonNullable<typeof formats> {
  const offset = new Date().getTimezoneOffset();
  if (formats?.offset !== offset) {
    const plain = new Intl.DateTimeFormat(undefined, MOMENT);
    formats = {
      offset,
      plain,
      zoned: new Intl.DateTimeFormat(undefined, { ...MOMENT, timeZoneName: "short" }),
    };
  }
  return formats;
}

/** The date and time in the device's language and zone. */
export function formatMoment(iso: string): string {
  return currentFormats().plain.format(new Date(iso));
}

export function formatMomentWithZone(iso: string): string {
  return currentFormats().zoned.format(new Date(iso));
}
