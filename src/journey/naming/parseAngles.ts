/** One half of a typed coordinate pair. */
export interface Angle {
  hemisphere: string | null;
  isNegative: boolean;
  /** Degrees, then the minutes and the seconds if they were typed. */
  components: number[];
  hasDegreeSign: boolean;
}

const TOKEN_PATTERN = /[+-]?\d+(?:\.\d+)?(?: ?[°'"])?|\S/g;
const ANGLE_PATTERN =
  /^(?:([NSEW]) )?([+-])?(\d[\d.]*)(°)?(?: (\d[\d.]*)'?(?: (\d[\d.]*)"?)?)?(?: ([NSEW]))?$/;

function parseAngle(tokens: string[]): Angle | null {
  const match = ANGLE_PATTERN.exec(tokens.join(' '));
  if (!match) return null;
  const [, prefix, sign, degrees, degreeSign, minutes, seconds, suffix] = match;
  const components = [degrees, minutes, seconds].filter((text) => text !== undefined);
  const hasInnerFraction = components.slice(0, -1).some((text) => text.includes('.'));
  if ((prefix && suffix) || hasInnerFraction) return null;
  return {
    hemisphere: prefix ?? suffix ?? null,
    isNegative: sign === '-',
    components: components.map(Number),
    hasDegreeSign: degreeSign !== undefined,
  };
}

/** Without a degree sign or a hemisphere, only equal lengths show where the second angle starts. */
function isUnambiguousPair(first: Angle, second: Angle): boolean {
  const isMarked = (angle: Angle) => angle.hasDegreeSign || angle.hemisphere !== null;
  return (
    (isMarked(first) && isMarked(second)) || first.components.length === second.components.length
  );
}

/** Splits normalised text, whose decimal separator is a point, into its two angles. */
export function parseAngles(text: string): [Angle, Angle] | null {
  const tokens = (text.match(TOKEN_PATTERN) ?? []).map((token) => token.replace(' ', ''));
  for (let splitIndex = 1; splitIndex < tokens.length; splitIndex++) {
    const secondIndex = tokens[splitIndex] === ',' ? splitIndex + 1 : splitIndex;
    const first = parseAngle(tokens.slice(0, splitIndex));
    const second = parseAngle(tokens.slice(secondIndex));
    if (first && second && isUnambiguousPair(first, second)) return [first, second];
  }
  return null;
}
