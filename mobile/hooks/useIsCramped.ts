import { useWindow } from './useWindow';

const roomyHeight = 640;

/** On a small phone, or with large text, the deck's trimmings give way to the picture. */
export function useIsCramped(): boolean {
  const { height, fontScale } = useWindow();
  return height / fontScale < roomyHeight;
}
