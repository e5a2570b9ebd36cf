export function Wishlist(): null {
  return null;
}
