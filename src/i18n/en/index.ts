import { enAuth } from './auth';
import { enCatalog } from './catalog';
import { enChat } from './chat';
import { enComments } from './comments';
import { enCommon } from './common';
import { enComposer } from './composer';
import { enErrors } from './errors';
import { enFeed } from './feed';
import { enLegal } from './legal';
import { enMap } from './map';
import { enNetwork } from './network';
import { enNotifications } from './notifications';
import { enPosts } from './posts';
import { enProfileForm } from './profileForm';
import { enProfiles } from './profiles';
import { enSafety } from './safety';
import { enSettings } from './settings';
import { enShell } from './shell';
import { enValidation } from './validation';

export const enTranslation = {
  auth: enAuth,
  catalog: enCatalog,
  chat: enChat,
  comments: enComments,
  common: enCommon,
  composer: enComposer,
  errors: enErrors,
  feed: enFeed,
  legal: enLegal,
  map: enMap,
  network: enNetwork,
  notifications: enNotifications,
  posts: enPosts,
  profileForm: enProfileForm,
  profiles: enProfiles,
  safety: enSafety,
  settings: enSettings,
  shell: enShell,
  validation: enValidation,
};
