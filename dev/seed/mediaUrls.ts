import { getDevServerUrl } from '../emulatorConfig';
import { getEmulatorAddress } from '../server/address';
import { getSeedId } from './seedId';

const YOUTUBE_ID_LENGTH = 11;

export function getSeedImageUrl(directory: 'avatars' | 'photos', fileName: string): string {
  return `${getDevServerUrl(getEmulatorAddress())}/images/${directory}/${fileName}.jpg`;
}

/** Well-formed links with invented ids, so that the data points at nobody's real video. */
export function buildSeedVideoLinks(key: string, videoCount: number): string[] {
  return Array.from({ length: videoCount }, (_, index) => {
    const videoId = getSeedId(`${key}/video/${index}`).slice(0, YOUTUBE_ID_LENGTH);
    return `https://youtu.be/${videoId}`;
  });
}
