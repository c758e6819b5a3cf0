import { sizes, spacing } from '@/styles/tokens';

/** The top bar's height below the status bar. */
export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** The column of stop numbers and "+" buttons. Its discs line up with the screen margin. */
export const RAIL_WIDTH = sizes.touchTarget;
export const RAIL_INSET = spacing.screen - 6;
export const CARD_INSET = RAIL_INSET + RAIL_WIDTH + spacing.xs;

export const CONNECTOR_HEIGHT = sizes.touchTarget + spacing.sm;
