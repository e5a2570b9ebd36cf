export function GiftsToBuy(): null {
  return null;
}
