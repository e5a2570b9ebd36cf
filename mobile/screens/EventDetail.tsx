export function EventDetail(): null {
  return null;
}
