export function EventEditor(): null {
  return null;
}
