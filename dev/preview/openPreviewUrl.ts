/** Behaves like a phone that has a browser and a mail app, but no WhatsApp. */
export async function openPreviewUrl(url: string): Promise<void> {
  if (url.startsWith('whatsapp:')) throw new Error(`No app handles url '${url}'`);
  window.open(url, '_blank', 'noopener');
}
