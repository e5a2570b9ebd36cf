export function Events(): null {
  return null;
}
