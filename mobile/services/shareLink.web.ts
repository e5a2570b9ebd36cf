/** Most desktop browsers have no share panel. */
export const canShare = 'share' in navigator;

export async function shareLink(message: string, url: string): Promise<void> {
  try {
    await navigator.share({ text: message, url });
  } catch (error) {
    const panelClosed = error instanceof DOMException && error.name === 'AbortError';
    if (!panelClosed) throw error;
  }
}
