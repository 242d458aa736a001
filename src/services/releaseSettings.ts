/** What app.config.ts reads from the environment and embeds as `extra` for index.ts. */
export type ReleaseSettings = {
  firebase: { apiKey: string; projectId: string; appId: string };
  forceLongPolling: boolean;
  sentryDsn: string;
  operatorName: string;
  supportEmail: string;
  hasIosGoogleMapsKey: boolean;
};
