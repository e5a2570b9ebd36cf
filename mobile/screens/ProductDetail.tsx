export function ProductDetail(): null {
  return null;
}
