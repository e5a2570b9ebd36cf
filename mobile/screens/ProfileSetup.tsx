export function ProfileSetup(): null {
  return null;
}
