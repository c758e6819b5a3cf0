/** Colours of the small landscapes that stand for photos in illustrations. */
export const sceneryColors = {
  sunset: { sky: '#FDBA74', sun: '#FFF7ED', far: '#F472B6', near: '#7C3AED' },
  peaks: { sky: '#7DD3FC', sun: '#FFFFFF', far: '#6366F1', near: '#1E3A8A' },
  hills: { sky: '#FDE68A', sun: '#F97316', far: '#34D399', near: '#047857' },
  dunes: { sky: '#FECDD3', sun: '#FFFFFF', far: '#FB923C', near: '#C2410C' },
  lagoon: { sky: '#A5F3FC', sun: '#FEF9C3', far: '#0D9488', near: '#0284C7' },
} as const;

export type SceneryName = keyof typeof sceneryColors;

/** Details of the illustrated map, beside its land and water. */
export const illustratedMapColors = { shallows: '#D9EAFA', park: '#E3EBD9', road: '#FFFFFF' };
