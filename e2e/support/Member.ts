import { ApiClient } from '../../dev/stack/apiClient';
import type {
  Community,
  Credentials,
  Match,
  Session,
  SwipeDecision,
  SwipeResult,
} from '../../src/api/generated/schema';

/** An account that a test drives through the API, in a session that no device shares. */
export class Member extends ApiClient {
  readonly id: string;
  readonly email: string;
  readonly password: string;

  constructor(
    apiUrl: string,
    session: Session,
    credentials: Credentials,
    /** The profile's name. Empty for an account without a profile. */
    readonly name: string,
  ) {
    super(apiUrl, session.accessToken);
    this.id = session.userId;
    this.email = credentials.email;
    this.password = credentials.password;
  }

  createSession(): Promise<Session> {
    return this.request('POST', '/auth/login', { email: this.email, password: this.password });
  }

  /** Returns the match, if the swipe completes one. */
  async swipeOn(target: Member, decision: SwipeDecision): Promise<Match | null> {
    const body = { toId: target.id, decision };
    return (await this.request<SwipeResult>('POST', '/swipes', body)).match;
  }

  joinCommunity(code: string): Promise<Community> {
    return this.request('POST', '/communities/join', { code });
  }
}
