import { buildShareUrl, type SharedItemType } from '@domain/links';
import { useServices } from '@/contexts/ServicesContext';

/** Opens the system share sheet with `title` and the item's https link. */
export function useShareLink(): (type: SharedItemType, id: string, title: string) => void {
  const { config, dialogs, reportError } = useServices();
  return (type, id, title) => {
    dialogs.share(`${title}\n${buildShareUrl(config.webUrl, type, id)}`).catch(reportError);
  };
}
