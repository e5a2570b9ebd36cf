export function Liked(): null {
  return null;
}
