export function Discover(): null {
  return null;
}
