export function Relations(): null {
  return null;
}
