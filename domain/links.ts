export const APP_SCHEME = 'earshot';
/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.earshot.mobile';

/** The app and the functions must name the same region. */
export const FUNCTIONS_REGION = 'southamerica-east1';

/** The URL under which a project's `api`, `media` and `web` functions are served. */
export function getFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}

export type SharedItemType = 'post' | 'profile';

/** The https page, served by the `web` function, that opens the same path in the app. */
export function buildShareUrl(webUrl: string, type: SharedItemType, id: string): string {
  return `${webUrl}/${type}/${id}`;
}

/** The route of the post or profile that an app link names, or null for any other link. */
export function findSharedItemPath(url: string): string | null {
  return /\/(post|profile)\/[A-Za-z0-9]{20}\b/.exec(url)?.[0] ?? null;
}
