export const MAX_MAGNITUDE = 999_999_999;
export const MAX_RESULTS = 20_000;
export const MAX_EXCLUSIONS = 20_000;
export const MAX_PAD_WIDTH = 9;

export const MAX_ENTRIES = 20_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_INPUT_MEGABYTES = 10;
export const MAX_INPUT_BYTES = MAX_INPUT_MEGABYTES * 2 ** 20;

export const MAX_DICE = 12;
export const MAX_MODIFIER = 50;
