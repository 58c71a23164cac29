export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { control: 10, card: 12, sheet: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;

export const EMERGENCY_BUTTON_SIZE = 56;

/** Keeps lines readable on a tablet. */
export const WIDEST_CONTENT = 640;
