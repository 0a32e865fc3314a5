export const colors = {
  primary: '#b84a08',
  // Too light for text or behind text: progress bars and charts only.
  accent: '#f37022',
  tint: '#feeee4',
  onPrimary: '#ffffff',
  page: '#f5f5f5',
  surface: '#ffffff',
  border: '#d9d8d9',
  inputBorder: '#8c8c8c',
  placeholderFill: '#e9e9e9',
  text: '#212121',
  secondaryText: '#666666',
  link: '#1565c0',
  success: '#3d6b0b',
  danger: '#b3211e',
  star: '#c77700',
  inverseSurface: '#333333',
  backdrop: 'rgba(0, 0, 0, 0.5)',
}

/** Fill and text pairs for chips and banners. */
export const tones = {
  neutral: { fill: '#d9d9d9', text: '#4a555c' },
  warning: { fill: '#fbdcc2', text: '#9a4400' },
  info: { fill: '#d9e7f4', text: '#125ea3' },
  progress: { fill: '#cdecda', text: '#1d6b41' },
  success: { fill: '#d1f9d1', text: colors.success },
  complete: { fill: colors.success, text: colors.onPrimary },
  danger: { fill: '#fbdfde', text: colors.danger },
}

export const fonts = { regular: 'Roboto_400Regular', bold: 'Roboto_700Bold' }

export const typography = {
  wordmark: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 54 },
  amount: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, textTransform: 'uppercase' },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} as const

export const spacing = { none: 0, xs: 5, sm: 10, md: 15, lg: 20, xl: 40 }

export const radii = { card: 5, menuRow: 8, control: 10, sheet: 20, pill: 999 }

export const sizes = {
  touchTarget: 44,
  control: 52,
  chipPadding: 13,
  appBar: 52,
  multilineInput: 110,
  drawer: 280,
  maxContentWidth: 480,
  progressBar: 8,
  badge: 18,
  logo: 88,
  thumbnail: 96,
  photoAspectRatio: 1.6,
}

export const iconSizes = { small: 16, medium: 24, large: 36, hero: 56 }

export const opacities = { pressed: 0.6, disabled: 0.45 }

export type Color = keyof typeof colors
export type Tone = keyof typeof tones
export type Spacing = keyof typeof spacing
