// The account, claim, contacts and stats routes.
import type {
  ClaimConfirmedReply,
  ClaimRequest,
  ClaimsReply,
  ContactsReply,
  LookupReply,
  ProfileEdit,
  ProfileReply,
  ServerConfig,
  SessionReply,
  SignInRequest,
  SignUpReply,
  SignUpRequest,
} from '@carryover/core/protocol/accounts';
import type { ResultFilter, ResultsReply, StatsReply } from '@carryover/core/protocol/stats';
import { request } from './request';

export const CLAIMS_KEY = ['claims'];
export const STATS_KEY = ['stats'];

const anonymously = <Reply>(path: string, body: object): Promise<Reply> =>
  request('POST', path, { body, anonymous: true });

export const accountsApi = {
  config: (): Promise<ServerConfig> => request('GET', '/config', { anonymous: true }),
  signUp: (body: SignUpRequest): Promise<SignUpReply> => anonymously('/auth/signup', body),
  signIn: (body: SignInRequest): Promise<SessionReply> => anonymously('/auth/login', body),
  forgotPassword: (email: string): Promise<unknown> => anonymously('/auth/forgot', { email }),
  resetPassword: (token: string, password: string): Promise<SessionReply> =>
    anonymously('/auth/reset', { token, password }),

  profile: (): Promise<ProfileReply> => request('GET', '/me'),
  editProfile: (body: ProfileEdit): Promise<ProfileReply> => request('PATCH', '/me', { body }),
  deleteAccount: (): Promise<unknown> => request('DELETE', '/me'),

  claims: (): Promise<ClaimsReply> => request('GET', '/me/claims'),
  requestClaim: (body: ClaimRequest): Promise<unknown> => request('POST', '/auth/claim', { body }),
  confirmClaim: (token: string): Promise<ClaimConfirmedReply> =>
    anonymously('/auth/claim/confirm', { token }),
  undoClaim: (id: string): Promise<unknown> => request('DELETE', `/me/claims/${id}`),

  /** `phone` is E.164. */
  lookup: (phone: string): Promise<LookupReply> => request('POST', '/people/lookup', { body: { phone } }),
  matchContacts: (hashes: string[]): Promise<ContactsReply> =>
    request('POST', '/contacts/match', { body: { hashes } }),

  stats: (): Promise<StatsReply> => request('GET', '/stats'),
  results({ opponent, game }: ResultFilter, offset: number): Promise<ResultsReply> {
    const query = { offset: String(offset), ...(opponent && { opponent }), ...(game && { game }) };
    return request('GET', `/stats/rounds?${new URLSearchParams(query)}`);
  },
};
