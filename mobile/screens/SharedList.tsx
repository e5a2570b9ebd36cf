export function SharedList(): null {
  return null;
}
