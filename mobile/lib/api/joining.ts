// Looking at an invitation, joining by it, and making personal links.
import type {
  InvitePreviewReply,
  InviteReply,
  InviteRequest,
  JoinReply,
  JoinRequest,
  PreviewReply,
} from '@carryover/core/protocol/joining';
import { isRefusal } from './errors';
import { request } from './request';

/** True if asking again would get the same refusal. */
export const isFinal = (error: unknown): boolean =>
  isRefusal(error) && error.status !== 429 && (error.status ?? 0) < 500;

export const joiningApi = {
  previewCode: (code: string): Promise<PreviewReply> => request('GET', `/codes/${encodeURIComponent(code)}`),

  previewInvite: (token: string): Promise<InvitePreviewReply> =>
    request('GET', `/invites/${encodeURIComponent(token)}`),

  join: (body: JoinRequest): Promise<JoinReply> => request('POST', '/rounds/join', { body }),

  invite: async (body: InviteRequest): Promise<InviteReply['invite']> =>
    (await request<InviteReply>('POST', '/invites', { body })).invite,
};
