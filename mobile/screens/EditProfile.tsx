export function EditProfile(): null {
  return null;
}
