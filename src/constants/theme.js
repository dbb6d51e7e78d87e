export const THEME_COLORS = {
  light: {
    background: '#FAF8F3',
    surface: '#FFFFFF',
    surfaceVariant: '#F2F0E9',
    foreground: '#14201A',
    foregroundSecondary: '#48554E',
    foregroundMuted: '#626D66',
    outline: '#E7E4DB',
    primary: '#23684A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E3F1E8',
    error: '#C0392B',
    scrim: '#0A0F0C',
  },
  dark: {
    background: '#0E1613',
    surface: '#18231E',
    surfaceVariant: '#222F29',
    foreground: '#EEF3EF',
    foregroundSecondary: '#BCC8C0',
    foregroundMuted: '#94A39A',
    outline: '#2A3932',
    primary: '#6FCF9A',
    onPrimary: '#0A1F15',
    primaryContainer: '#1A3628',
    error: '#FF8F84',
    scrim: '#000000',
  },
};

/** A group stores the `light` value of one of these as its `color`. */
export const ACCENT_COLORS = {
  green: { light: '#2A8256', dark: '#6FCF9A' },
  teal: { light: '#0C8080', dark: '#4FCAC6' },
  blue: { light: '#3568D4', dark: '#7FA5F7' },
  violet: { light: '#7454D1', dark: '#AD96F5' },
  rose: { light: '#C73E80', dark: '#F287BA' },
  coral: { light: '#CB4339', dark: '#F78A80' },
  amber: { light: '#AB6208', dark: '#F0B054' },
  olive: { light: '#627B1D', dark: '#B2CB62' },
  brown: { light: '#8F5F3C', dark: '#D2A27E' },
  slate: { light: '#5B6B85', dark: '#9DAECB' },
};

export const TINT_OPACITY = { light: 0.12, dark: 0.17 };

export const ELEVATIONS = {
  light: {
    card: { boxShadow: '0 2px 10px rgba(20, 32, 26, 0.06)' },
    floating: { boxShadow: '0 6px 22px rgba(20, 32, 26, 0.16)' },
  },
  dark: {
    card: { borderWidth: 1, borderColor: THEME_COLORS.dark.outline },
    floating: {
      borderWidth: 1,
      borderColor: THEME_COLORS.dark.outline,
      boxShadow: '0 6px 22px rgba(0, 0, 0, 0.45)',
    },
  },
};

export const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
};
