export function Favorites(): null {
  return null;
}
