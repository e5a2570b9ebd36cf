export function Privacy(): null {
  return null;
}
