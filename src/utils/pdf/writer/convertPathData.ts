/** Whole tenths of a millimetre are faster to format and to compress than decimals. */
export const PATH_UNITS_PER_MM = 10;

/** Captures the command, the radius of an arc, and the end point. */
const COMMAND_PATTERN = /([MLAZ])(?:(?:([\d.]+) [\d.]+ 0 0 1 )?([-\d.]+) ([-\d.]+))?/g;

/** Approximates a clockwise arc by one Bézier curve: to 0.03 % at 90°, and to 2 % at 180°. */
function formatArcControls(
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  radius: number,
): string {
  const chordX = endX - startX;
  const chordY = endY - startY;
  const halfChord = Math.hypot(chordX, chordY) / 2;
  // Of the angle between the chord and the tangent at either end.
  const sine = halfChord < radius ? halfChord / radius : 1;
  const cosine = Math.sqrt(1 - sine * sine);
  const handleFraction = 2 / (3 * (1 + cosine));
  const along = handleFraction * cosine;
  const across = handleFraction * sine;
  const firstX = Math.round(startX + chordX * along + chordY * across);
  const firstY = Math.round(startY + chordY * along - chordX * across);
  const secondX = Math.round(endX - chordX * along + chordY * across);
  const secondY = Math.round(endY - chordY * along - chordX * across);
  return `${firstX} ${firstY} ${secondX} ${secondY}`;
}

/**
 * Converts the output of `formatPathData` to PDF path operators in `PATH_UNITS_PER_MM`. pdf-lib's
 * SVG converter allocates an object for each number and rounds none, which is too slow for panels.
 */
export function convertPathData(pathData: string): string {
  let currentX = 0;
  let currentY = 0;
  return pathData.replace(
    COMMAND_PATTERN,
    (_, command: string, radiusMm: string, xMm: string, yMm: string) => {
      if (command === 'Z') return 'h ';
      const x = Number(xMm) * PATH_UNITS_PER_MM;
      const y = Number(yMm) * PATH_UNITS_PER_MM;
      const point = `${Math.round(x)} ${Math.round(y)}`;
      const radius = Number(radiusMm) * PATH_UNITS_PER_MM;
      const operator =
        command === 'A'
          ? `${formatArcControls(currentX, currentY, x, y, radius)} ${point} c `
          : `${point} ${command.toLowerCase()} `;
      currentX = x;
      currentY = y;
      return operator;
    },
  );
}
