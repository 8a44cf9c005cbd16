/** Without the bottom safe area. */
export const TAB_BAR_HEIGHT = 60;
