import { z } from 'zod';
import { CALLABLE_NAMES, CALLABLES, type AccessLevel } from '@domain/callables';
import { AppError } from '@domain/errors';
import { callableHandlers } from '../callableHandlers';
import { loadAccount, requireAccess } from './authorization';
import type { AccountContext, AuthContext, AuthUser, PublicContext } from './context';

export type RequestContext = PublicContext & { user: AuthUser | null };

type Input = Record<string, unknown>;
type HandlerContext = PublicContext | AuthContext | AccountContext;
/** CallableHandlers pairs each name with its types, which a look-up by a variable cannot keep. */
type UntypedHandler = (input: Input, context: HandlerContext) => Promise<unknown>;

const requestSchema = z.object({ name: z.enum(CALLABLE_NAMES), input: z.unknown() });

function parseOrThrow<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new AppError('INVALID_INPUT', z.prettifyError(result.error));
  return result.data;
}

async function authorizeAccount(
  access: AccessLevel,
  { profileId }: Input,
  context: AuthContext,
): Promise<AccountContext> {
  const account = await loadAccount(context.user);
  requireAccess(account, access);
  if (typeof profileId === 'string' && !account.profileIds.includes(profileId)) {
    throw new AppError('PERMISSION_DENIED', `The account does not own profileId ${profileId}`);
  }
  return { ...context, account };
}

/** The steps of every callable: authenticate, parse, authorize, then run the handler. */
export async function runCallable(data: unknown, context: RequestContext): Promise<unknown> {
  const request = parseOrThrow(requestSchema, data);
  const { access, input: inputSchema } = CALLABLES[request.name];
  const handler = callableHandlers[request.name] as UntypedHandler;
  if (access === 'public') return handler(parseOrThrow<Input>(inputSchema, request.input), context);

  const { user } = context;
  if (!user) throw new AppError('UNAUTHENTICATED', `${request.name} requires a signed-in user`);
  const input = parseOrThrow<Input>(inputSchema, request.input);
  if (access === 'authenticated') return handler(input, { ...context, user });
  return handler(input, await authorizeAccount(access, input, { ...context, user }));
}
