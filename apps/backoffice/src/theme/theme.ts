import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type MantineColorsTuple,
} from '@mantine/core';

const FONT = '"Noto Sans", system-ui, sans-serif';
const ramp = (shades: string): MantineColorsTuple =>
  shades.split(' ') as unknown as MantineColorsTuple;
const filled = { defaultProps: { variant: 'filled' } };

export const theme = createTheme({
  fontFamily: FONT,
  headings: {
    fontFamily: FONT,
    sizes: {
      h1: { fontSize: '1.625rem' },
      h2: { fontSize: '1.1875rem' },
      h3: { fontSize: '1.0625rem' },
    },
  },
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem' },
  colors: {
    green: ramp(
      '#EDF9EE #D7F0D9 #B1E1B4 #88D18D #62C268 #54B55A #43A049 #2E7D32 #256729 #1B4F1E',
    ),
    orange: ramp(
      '#FFF6E5 #FFE9C2 #FFD48A #FFBC47 #FFA500 #EB9800 #C27E00 #8F5A00 #754A00 #573700',
    ),
    red: ramp(
      '#FFEEEE #FFD6D6 #FFADAD #FF7070 #FF4444 #F53B3B #DB2C2C #B71C1C #961717 #701111',
    ),
    dark: ramp(
      '#FFFFFF #D6D6D6 #ADADAD #8B8B8B #363636 #222222 #1B1B1B #101010 #0A0A0A #000000',
    ),
  },
  primaryColor: 'green',
  primaryShade: 4,
  // White on our green is only 2.2:1, so filled things carry black labels.
  autoContrast: true,
  luminanceThreshold: 0.18,
  variantColorResolver: input => {
    const colours = defaultVariantColorsResolver(input);
    return input.variant === 'filled'
      ? { ...colours, color: 'var(--mantine-color-black)' }
      : colours;
  },
  defaultRadius: 10,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Button: { defaultProps: { radius: 'xl', fw: 500 } },
    Paper: { defaultProps: { withBorder: true } },
    Card: { defaultProps: { withBorder: true, bg: 'var(--surface)' } },
    Checkbox: { defaultProps: { radius: 4 } },
    Anchor: { defaultProps: { inherit: true } },
    Input: filled,
    InputBase: filled,
    TextInput: filled,
    Textarea: filled,
    NumberInput: filled,
    PasswordInput: filled,
    NativeSelect: filled,
    Select: filled,
    MultiSelect: filled,
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'description', 'error'],
      },
    },
  },
});

/** Each colour as text that keeps 4.5:1, on the page and on its own tint. */
const TEXT_COLOURS = {
  light: {
    green: '#256729',
    orange: '#804F00',
    red: '#B01818',
    blue: '#14569A',
    gray: '#4A4A4A',
  },
  dark: {
    green: '#7ACD80',
    orange: '#FFB938',
    red: '#FF8585',
    blue: '#82C4FB',
    gray: '#C9C9C9',
  },
};

function textVariables(colours: Record<string, string>): object {
  return Object.fromEntries(
    Object.entries(colours).flatMap(([name, value]) =>
      ['text', 'light-color', 'outline'].map(use => [
        `--mantine-color-${name}-${use}`,
        value,
      ]),
    ),
  );
}

export const colourVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    ...textVariables(TEXT_COLOURS.light),
    '--mantine-color-anchor': TEXT_COLOURS.light.green,
    '--mantine-color-error': TEXT_COLOURS.light.red,
    '--mantine-color-dimmed': '#5C5C5C',
    '--mantine-color-placeholder': '#686868',
    '--page': '#FFFFFF',
    '--surface': '#FFFFFF',
    '--tile': '#F6F6F6',
    '--edge': '#E0E0E0',
  },
  dark: {
    ...textVariables(TEXT_COLOURS.dark),
    '--mantine-color-anchor': TEXT_COLOURS.dark.green,
    '--mantine-color-error': TEXT_COLOURS.dark.red,
    '--mantine-color-dimmed': '#ADADAD',
    '--mantine-color-placeholder': '#9A9A9A',
    '--page': '#000000',
    '--surface': '#101010',
    '--tile': '#1B1B1B',
    '--edge': '#363636',
  },
});
