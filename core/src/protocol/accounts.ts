// Requests and replies of the account routes.

/** The signed-in user's own record. */
export interface Profile {
  id: string;
  name: string;
  phone: string;
  email: string;
  homeClub: string;
  handicap: number | null;
}

/** `region`, such as `GB`, is the country of a number without a country code. The server has a default. */
export interface SignUpRequest extends Pick<Profile, 'name' | 'phone' | 'email' | 'homeClub'> {
  password: string;
  region?: string;
}

export interface SignInRequest {
  email: string;
  password: string;
}

/** `PATCH /me` */
export type ProfileEdit = Partial<Pick<Profile, 'name' | 'homeClub' | 'handicap'>>;

/** `GET /me`, `PATCH /me` */
export interface ProfileReply {
  user: Profile;
}

/** `POST /auth/login`, `POST /auth/reset` */
export interface SessionReply extends ProfileReply {
  token: string;
}

/** `POST /auth/signup` */
export interface SignUpReply extends SessionReply {
  claimOffered: boolean;
}

/** `POST /auth/claim`: one proof of knowing whoever added the placeholder. */
export type ClaimRequest = { inviteToken: string } | { addedByPhone: string; region?: string };

/** A claim of a placeholder that this user added. */
export interface AddedPlayerClaim {
  id: string;
  addedAs: string;
  claimedBy: Person;
  claimedAt: number;
}

/** `GET /me/claims`. Of what is on offer it tells only that there is something. */
export interface ClaimsReply {
  claimOffered: boolean;
  addedPlayers: AddedPlayerClaim[];
}

/** `POST /auth/claim/confirm {token}` */
export interface ClaimConfirmedReply {
  roundsClaimed: number;
}

/** All that one user learns of another. */
export interface Person {
  id: string;
  name: string;
  homeClub: string;
}

/** `POST /people/lookup {phone}`: the account that has this number, shown before adding it. */
export interface LookupReply {
  person: Person | null;
}

/** `POST /contacts/match {hashes}`. `index` is the place in `hashes` of the number that matched. */
export interface ContactsReply {
  matches: { index: number; person: Person }[];
}

/** `GET /config` */
export interface ServerConfig {
  /** The base of links and QR codes. */
  publicUrl: string;
  mailConfigured: boolean;
}
