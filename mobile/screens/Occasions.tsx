export function Occasions(): null {
  return null;
}
