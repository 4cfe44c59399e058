const BELOW_GROUND = /^(?:b|basement|level\s*-|[-−])\s*(\d*)\b/;

/** The storey that a label names, or Infinity where it names none. */
function storey(floorLabel) {
  const label = floorLabel.trim().toLowerCase();
  const below = BELOW_GROUND.exec(label);
  if (below) return -Number(below[1] || 1);
  if (/^(lg|lower ground)\b/.test(label)) return -0.5;
  if (/^(g|gf|ground)\b/.test(label)) return 0;
  if (/^(m|mezzanine)\b/.test(label)) return 0.5;
  return Number(/\d+/.exec(label)?.[0] ?? Infinity);
}

/** Bottom to top: B2, B1, G, 1, 2, 10, Roof. */
export const compareFloorLabels = (a, b) => storey(a) - storey(b) || a.localeCompare(b);
