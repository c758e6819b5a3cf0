/** SVG markup. Nested arrays are concatenated, and `false` draws nothing. */
export type Markup = string | false | Markup[];

export function joinMarkup(markup: Markup): string {
  return Array.isArray(markup) ? markup.map(joinMarkup).join('') : markup || '';
}

export function repeatMarkup(count: number, draw: (index: number) => Markup): Markup {
  return Array.from({ length: Math.round(count) }, (_, index) => draw(index));
}

export function fillPath(data: string, fill: string, opacity = 1): string {
  return `<path d="${data}" fill="${fill}" opacity="${opacity}" fill-rule="evenodd"/>`;
}

export function strokePath(data: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${data}" fill="none" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function fillCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

/** A rectangle with a semicircular top; `x` is its centre and `y` its bottom. */
export function fillArch(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  const radius = width / 2;
  return fillPath(
    `M${x - radius} ${y}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${y}z`,
    fill,
  );
}

/** Fills the path with a gradient from top to bottom. */
export function fillGradient(data: string, colors: string[]): string {
  const id = colors.join('').replaceAll('#', 'c');
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return gradient + fillPath(data, `url(#${id})`);
}

/** Moves the origin of `markup` to `x`, `y`. */
export function translateMarkup(x: number, y: number, scale: number, markup: Markup): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${joinMarkup(markup)}</g>`;
}

export function rotateMarkup(degrees: number, markup: Markup): string {
  return `<g transform="rotate(${degrees})">${joinMarkup(markup)}</g>`;
}

/** Reflects `markup` in the horizontal line at `y`. */
export function reflectMarkup(y: number, opacity: number, markup: Markup): string {
  return `<g transform="matrix(1 0 0 -0.6 0 ${y * 1.6})" opacity="${opacity}">${joinMarkup(markup)}</g>`;
}

/** Interpolates between two `#rrggbb` colours. */
export function mixColors(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(from) * (1 - share) + readChannel(to) * share);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
