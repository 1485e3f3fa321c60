export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const GUTTER = SPACING.lg;
export const RADIUS = { tile: 12, control: 16, card: 22, sheet: 28, full: 999 };
export const MIN_TARGET_SIZE = 44;
export const CONTENT_MAX_WIDTH = 680;
export const TABLET_MIN_WIDTH = 700;
export const MAX_FONT_SCALE = 1.5;
export const ANIMATION_DURATION_MS = 220;

export const TYPOGRAPHY = {
  display: { fontSize: 44, lineHeight: 50, fontWeight: '800', letterSpacing: -1.2 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.7 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  input: { fontSize: 16 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  section: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.7, textTransform: 'uppercase' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
};

// For photos, the brand gradient and QR codes, which look the same in both themes.
const FIXED_COLORS = {
  transparent: 'transparent',
  onPhoto: '#FFFFFF',
  onPhotoSecondary: 'rgba(255,255,255,0.86)',
  onPhotoMuted: 'rgba(255,255,255,0.28)',
  photoBackdrop: '#05080F',
  photoControl: 'rgba(8,14,26,0.62)',
  photoScrim: ['rgba(0,0,0,0)', 'rgba(0,0,0,0.62)', 'rgba(0,0,0,0.82)'],
  brandDecoration: 'rgba(255,255,255,0.07)',
  highlight: '#FFB257',
  highlightHalo: 'rgba(255,178,87,0.18)',
  onHighlight: '#241300',
  qrBackground: '#FFFFFF',
  qrForeground: '#0C1728',
};

export const LIGHT_THEME = {
  isDark: false,
  cardShadow: '0 6px 18px rgba(27,79,143,0.09)',
  colors: {
    ...FIXED_COLORS,
    backgroundGradient: ['#EEF4FC', '#DCE8F6'],
    backgroundHighlight: '#2B6CC0',
    surface: '#FFFFFF',
    surfaceMuted: '#E8F0F9',
    inputBackground: '#F3F7FC',
    outline: 'rgba(12,23,40,0.14)',
    cardOutline: 'rgba(12,23,40,0.04)',
    divider: 'rgba(12,23,40,0.08)',
    backdrop: 'rgba(12,23,40,0.55)',
    text: '#0C1728',
    textSecondary: '#46556C',
    textPlaceholder: '#5F6E85',
    primary: '#1B4F8F',
    onPrimary: '#FFFFFF',
    accent: '#174A86',
    tint: 'rgba(27,79,143,0.11)',
    tintOutline: 'rgba(27,79,143,0.4)',
    success: '#17703F',
    successTint: '#E3F3EA',
    warning: '#85540F',
    warningTint: '#FCF0DA',
    danger: '#B92B35',
    dangerTint: '#FCE9EA',
    rating: '#C77C0A',
    brandGradient: ['#0D2A52', '#1B5299'],
    brandScrim: 'rgba(13,32,62,0.84)',
  },
};

export const DARK_THEME = {
  isDark: true,
  cardShadow: '0 6px 18px rgba(0,0,0,0.35)',
  colors: {
    ...FIXED_COLORS,
    backgroundGradient: ['#0C0A08', '#040404'],
    backgroundHighlight: '#FF8A2B',
    surface: '#131110',
    surfaceMuted: '#211D1A',
    inputBackground: '#0D0C0B',
    outline: 'rgba(255,255,255,0.16)',
    cardOutline: 'rgba(255,255,255,0.09)',
    divider: 'rgba(255,255,255,0.09)',
    backdrop: 'rgba(0,0,0,0.72)',
    text: '#F7F4F1',
    textSecondary: '#B5ADA5',
    textPlaceholder: '#938C84',
    primary: '#FFB257',
    onPrimary: '#241300',
    accent: '#FFB866',
    tint: 'rgba(255,178,87,0.14)',
    tintOutline: 'rgba(255,178,87,0.42)',
    success: '#6FDC9E',
    successTint: '#12271B',
    warning: '#FFD27E',
    warningTint: '#2B2110',
    danger: '#FF8585',
    dangerTint: '#2E1414',
    rating: '#FFB257',
    brandGradient: ['#26180C', '#0F0C0A'],
    brandScrim: 'rgba(15,12,10,0.86)',
  },
};

/** The color names of each tone's foreground and opaque background. */
export const TONES = {
  info: { color: 'accent', background: 'surfaceMuted' },
  success: { color: 'success', background: 'successTint' },
  warning: { color: 'warning', background: 'warningTint' },
  danger: { color: 'danger', background: 'dangerTint' },
  neutral: { color: 'textSecondary', background: 'surfaceMuted' },
  highlight: { color: 'onHighlight', background: 'highlight' },
};
