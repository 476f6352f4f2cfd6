const light = {
  ground: '#F2EDE8',
  surface: '#FFFFFF',
  quiet: '#EDE8E2',
  hairline: '#DDD8D2',
  /** The edge of a control that has no fill: 3:1 on ground and surface. */
  outline: '#8A837D',
  ink: '#1A1512',
  soft: '#6B6460',
  /** The fill of the main action and of what is selected, under `snow`. */
  action: '#D74100',
  snow: '#FFFFFF',
  /** The action colour as text or icon. */
  ember: '#BF3A00',
  glow: '#FFF1E9',
  good: '#187C3A',
  caution: '#9B5D00',
  alarm: '#C41535',
  calm: '#006FBD',
  /** The fills of moods 1 to 5, under `ink`. */
  mood1: '#F4A3AE',
  mood2: '#F9C79A',
  mood3: '#F1E3A4',
  mood4: '#BFE3AE',
  mood5: '#7CCDA8',
  veil: '#1A151299'
};

const dark: typeof light = {
  ground: '#1A1917',
  surface: '#252422',
  quiet: '#3D3B38',
  hairline: '#3D3B38',
  outline: '#7D7873',
  ink: '#F0ECE8',
  soft: '#A8A4A0',
  action: '#D74100',
  snow: '#FFFFFF',
  ember: '#FF5F1A',
  glow: '#3A2217',
  good: '#34C76A',
  caution: '#F5A623',
  alarm: '#F65170',
  calm: '#4DB8FF',
  mood1: '#8E2B3E',
  mood2: '#87491A',
  mood3: '#625920',
  mood4: '#3C642D',
  mood5: '#0B6E55',
  veil: '#000000B3'
};

/** Every colour, stated once: for classes (`bg-surface`), for Skia and for native props. */
export const PALETTES = { light, dark };

export type Colour = keyof typeof light;
