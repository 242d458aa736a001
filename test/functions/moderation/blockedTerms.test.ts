import { blockedTermListReference } from '@functions/core/collections';
import { publishTestPost } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import { createTestModerator } from '@test/support/moderationActions';

let moderator;
// The list is global, so each test's term ends with a suffix that no other text contains.
let suffix;

beforeEach(async () => {
  moderator = await createTestModerator();
  suffix = createTestId();
  await moderator.api.setBlockedTerm({ term: `Pirâmide${suffix}`, isBlocked: true });
});

it('rejects public text that contains a blocked term, and names the term', async () => {
  const result = publishTestPost(moderator, { body: `Join my PIRAMIDE${suffix}!` });

  await expect(result).rejects.toMatchObject({
    details: { code: 'BLOCKED_TERM', term: `pirâmide${suffix}` },
  });
});

it('keeps one entry for equivalent spellings', async () => {
  await moderator.api.setBlockedTerm({ term: `piramide${suffix}`, isBlocked: true });

  const terms = (await blockedTermListReference.get()).get('terms');
  expect(terms.filter((term) => term.endsWith(suffix))).toEqual([`piramide${suffix}`]);
});

it('accepts the text after the term is removed', async () => {
  const body = `Join my piramide${suffix}`;

  await moderator.api.setBlockedTerm({ term: `pirâmide${suffix}`, isBlocked: false });

  expect(await publishTestPost(moderator, { body })).toMatchObject({ body });
});
