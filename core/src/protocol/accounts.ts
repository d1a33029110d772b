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

/** `POST /auth/signup`, `POST /auth/login` */
export interface SessionReply {
  token: string;
  user: Profile;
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

/** `GET /config` */
export interface ServerConfig {
  /** The base of links and QR codes. */
  publicUrl: string;
  mailConfigured: boolean;
}
