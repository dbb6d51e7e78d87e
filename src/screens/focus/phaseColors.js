/** Each value is an argument of the theme's `getAccent`. */
export const PHASE_COLORS = {
  focus: 'primary',
  shortBreak: 'teal',
  longBreak: 'blue',
};
