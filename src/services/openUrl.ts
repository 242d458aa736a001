/** Hands `url` to another app. Rejects when no installed app handles it. */
export type OpenUrl = (url: string) => Promise<unknown>;
