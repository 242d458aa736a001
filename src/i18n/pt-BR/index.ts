import type { enTranslation } from '../en';
import { ptBrAuth } from './auth';
import { ptBrCatalog } from './catalog';
import { ptBrChat } from './chat';
import { ptBrComments } from './comments';
import { ptBrCommon } from './common';
import { ptBrComposer } from './composer';
import { ptBrErrors } from './errors';
import { ptBrFeed } from './feed';
import { ptBrLegal } from './legal';
import { ptBrMap } from './map';
import { ptBrNetwork } from './network';
import { ptBrNotifications } from './notifications';
import { ptBrPosts } from './posts';
import { ptBrProfileForm } from './profileForm';
import { ptBrProfiles } from './profiles';
import { ptBrSafety } from './safety';
import { ptBrSettings } from './settings';
import { ptBrShell } from './shell';
import { ptBrValidation } from './validation';

export const ptBrTranslation: typeof enTranslation = {
  auth: ptBrAuth,
  catalog: ptBrCatalog,
  chat: ptBrChat,
  comments: ptBrComments,
  common: ptBrCommon,
  composer: ptBrComposer,
  errors: ptBrErrors,
  feed: ptBrFeed,
  legal: ptBrLegal,
  map: ptBrMap,
  network: ptBrNetwork,
  notifications: ptBrNotifications,
  posts: ptBrPosts,
  profileForm: ptBrProfileForm,
  profiles: ptBrProfiles,
  safety: ptBrSafety,
  settings: ptBrSettings,
  shell: ptBrShell,
  validation: ptBrValidation,
};
