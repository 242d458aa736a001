import type { Transaction } from 'firebase-admin/firestore';
import { isBusinessType } from '@domain/catalog';
import { encodeGeohash, GEOHASH_PRECISION } from '@domain/geo/geohash';
import { buildNameTokens } from '@domain/nameSearch';
import type { Profile } from '@domain/profile';
import { resolvePublicLocation } from '@domain/profileLocation';
import type { ProfileFields } from '@domain/profileSchema';
import { buildSearchKeys } from '@domain/searchKeys';
import { collections, getPrivateDetailsReference } from '../core/collections';
import type { AccountContext } from '../core/context';
import type { Stored } from '../core/stored';
import type { PendingWrite } from '../core/transaction';
import { prepareMediaUsage } from '../media/mediaUsage';
import { prepareSubscriptionUpdate } from '../notifications/subscriptions';
import { rejectBlockedTerms } from '../safety/textFilter';
import { prepareHandleClaim } from './handles';

type ProfileContent = Omit<Profile, 'hidden' | 'lastActiveAt' | 'createdAt'>;

/** Derives the stored location and search fields, and drops fields that the type does not have. */
export function buildProfileContent(profileId: string, fields: ProfileFields): ProfileContent {
  const { type, name, handle, instruments, genres } = fields;
  const { city } = fields.location;
  const { point, precision } = resolvePublicLocation(profileId, fields);
  const isBusiness = isBusinessType(type);
  const commitment = isBusiness ? null : fields.commitment;
  const isSubstitute = !isBusiness && fields.isSubstitute;
  return {
    id: profileId,
    type,
    name,
    handle,
    bio: fields.bio,
    avatarUrl: fields.avatarUrl,
    instruments,
    genres,
    youtubeIds: fields.youtubeIds,
    lat: point.lat,
    lng: point.lng,
    geohash: encodeGeohash(point, GEOHASH_PRECISION),
    locationPrecision: precision,
    city: city.name,
    region: city.region,
    countryCode: city.countryCode,
    cityCenter: { lat: city.lat, lng: city.lng },
    isMapVisible: fields.isMapVisible,
    level: isBusiness ? null : fields.level,
    commitment,
    availableDays: isBusiness ? [] : fields.availableDays,
    isSubstitute,
    address: precision === 'exact' ? fields.address : '',
    openingHours: isBusiness ? fields.openingHours : '',
    searchKeys: buildSearchKeys({ instruments, genres, commitment, isSubstitute }),
    nameTokens: buildNameTokens(name, handle),
  };
}

/** Checks and writes the profile with the documents that depend on it, for create and update. */
export async function prepareProfileSave(
  transaction: Transaction,
  profile: Stored<Profile>,
  whatsapp: string | null,
  context: AccountContext,
): Promise<PendingWrite> {
  const { name, handle, bio, city, region, address, openingHours, avatarUrl } = profile;
  const reference = collections.profiles.doc(profile.id);
  const [claimHandle, markAvatarUsed, updateSubscription] = await Promise.all([
    prepareHandleClaim(transaction, handle, profile.id, context),
    prepareMediaUsage(transaction, reference.path, avatarUrl ? [avatarUrl] : [], context),
    prepareSubscriptionUpdate(transaction, profile, context.account.id),
    rejectBlockedTerms([name, handle, bio, city, region, address, openingHours]),
  ]);
  return () => {
    claimHandle();
    markAvatarUsed();
    updateSubscription();
    transaction.set(reference, profile);
    transaction.set(getPrivateDetailsReference(profile.id), {
      accountId: context.account.id,
      whatsapp,
    });
  };
}
