const SUGGESTIONS = 8;

function withFirst(values, value) {
  if (!value) return values;
  const others = values.filter((other) => other.toLowerCase() !== value.toLowerCase());
  return [value, ...others].slice(0, SUGGESTIONS);
}

/** What the next form starts from and suggests, once `entry` has been saved. */
export function withRecent(recent, { type, element, fireRatingMin, material, sizeMm, product }) {
  return {
    details: { type, element, fireRatingMin, material, sizeMm, product },
    materials: withFirst(recent.materials, material),
    products: withFirst(recent.products, product),
  };
}
