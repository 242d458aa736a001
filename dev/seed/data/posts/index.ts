import { LONG_TEXT_POSTS } from '../longText';
import type { SeedPost } from '../types';
import { GIG_POSTS } from './gigs';
import { PROMOTION_POSTS } from './promotions';
import { SEEKING_POSTS } from './seeking';
import { SERVICE_POSTS } from './services';

export const POSTS: SeedPost[] = [
  ...SEEKING_POSTS,
  ...GIG_POSTS,
  ...SERVICE_POSTS,
  ...PROMOTION_POSTS,
  ...LONG_TEXT_POSTS,
];
