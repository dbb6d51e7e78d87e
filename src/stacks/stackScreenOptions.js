/** Screens draw their headers inside the content. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };
