import { expect } from '@playwright/test';
import type { QueryResultRow } from 'pg';
import { renderLogo, renderPhoto } from '../../dev/seed/images/renderImages';
import { getMember } from '../../dev/seed/members';
import { SEED_PASSWORD } from '../../dev/seed/testLogins';
import { ApiClient } from '../../dev/stack/apiClient';
import { queryDatabase } from '../../dev/stack/database';
import type { Mail } from '../../dev/stack/mailCatcher';
import type {
  InvestorDetails,
  Language,
  Match,
  ProfileInput,
  Session,
  StartupDetails,
} from '../../src/api/generated/schema';
import { Member } from './Member';
import type { Stack } from './stack';

type MemberOverrides = Partial<Omit<ProfileInput, 'startup' | 'investor'>> & {
  startup?: Partial<StartupDetails>;
  investor?: Partial<InvestorDetails>;
  email?: string;
  /** How many of the seed member's photos to upload: 1 by default. With 0 the logo is the photo. */
  photoCount?: number;
};

/** Arranges and inspects the server's state. */
export class Backend {
  private accountCount = 0;

  constructor(
    private readonly stack: Stack,
    private readonly language: Language,
  ) {}

  /** Signs up an account without a profile. */
  createAccount(email?: string): Promise<Member> {
    return this.signUp('', email);
  }

  /** Signs up an account with the live profile and the images of the seed member `seedName`. */
  async createMember(seedName: string, overrides: MemberOverrides = {}): Promise<Member> {
    const { email, photoCount = 1, startup, investor, ...fields } = overrides;
    const { profile, logo, photos } = getMember(seedName);
    const member = await this.signUp(fields.name ?? profile.name, email);

    const logoUrl = await member.uploadImage(await renderLogo(logo));
    const photoUrls = await Promise.all(
      photos.slice(0, photoCount).map(async photo => member.uploadImage(await renderPhoto(photo))),
    );
    await member.request('PUT', '/profile', {
      ...profile,
      logoUrl,
      photoUrls: photoCount === 0 ? [logoUrl] : photoUrls,
      startup: profile.startup && { ...profile.startup, ...startup },
      investor: profile.investor && { ...profile.investor, ...investor },
      ...fields,
    });
    return member;
  }

  /** Lets both members like each other, and returns the match as `member` sees it. */
  async createMatch(member: Member, partner: Member): Promise<Match> {
    await partner.swipeOn(member, 'like');
    const match = await member.swipeOn(partner, 'like');
    if (!match) {
      throw new Error(`The likes of ${member.name} and ${partner.name} made no match`);
    }
    return match;
  }

  async createCommunity(name: string, code: string, { isActive = true } = {}): Promise<void> {
    const sql = 'INSERT INTO communities (name, code, active) VALUES ($1, $2, $3)';
    await this.queryDatabase(sql, [name, code, isActive]);
  }

  queryDatabase<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]> {
    return queryDatabase(this.stack.databaseUrl, sql, parameters);
  }

  /** Waits for the oldest mail to `recipient`, and removes it from `stack.mails`. */
  async takeMail(recipient: string): Promise<Mail & { code: string | undefined }> {
    const { mails } = this.stack;
    const findMailIndex = () => mails.findIndex(mail => mail.to === recipient);
    await expect.poll(findMailIndex, `a mail to ${recipient}`).not.toBe(-1);
    const [mail] = mails.splice(findMailIndex(), 1) as [Mail];
    return { ...mail, code: /^\s*(\d+)\s*$/m.exec(mail.text)?.[1] };
  }

  /** Waits until a device of `member` has registered for pushes. */
  async waitForDeviceToken(member: Member): Promise<void> {
    const sql =
      'SELECT FROM device_tokens JOIN sessions ON sessions.id = session_id WHERE sessions.account_id = $1';
    await expect.poll(() => this.queryDatabase(sql, [member.id])).not.toHaveLength(0);
  }

  private async signUp(name: string, email = this.createEmailAddress()): Promise<Member> {
    const { apiUrl } = this.stack;
    const credentials = { email, password: SEED_PASSWORD };
    const body = { ...credentials, language: this.language };
    const session = await new ApiClient(apiUrl).request<Session>('POST', '/auth/signup', body);
    return new Member(apiUrl, session, credentials, name);
  }

  private createEmailAddress(): string {
    this.accountCount += 1;
    return `member${this.accountCount}@example.com`;
  }
}
