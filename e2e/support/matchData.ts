import type { Backend } from './Backend';
import type { Member } from './Member';

export async function createMatchedPair(backend: Backend) {
  const startup = await backend.createMember('Gridwise');
  const investor = await backend.createMember('Alpenglow Ventures');
  return { startup, investor, match: await backend.createMatch(startup, investor) };
}

/** Moves a match and its messages `interval` into the past, for example `2 days`. */
export async function backdateMatch(backend: Backend, matchId: string, interval: string) {
  await backend.queryDatabase(
    `WITH moved_messages AS (
       UPDATE messages SET sent_at = sent_at - $2::interval WHERE match_id = $1
     ), moved_members AS (
       UPDATE match_members SET last_message_at = last_message_at - $2::interval WHERE match_id = $1
     )
     UPDATE matches
     SET created_at = created_at - $2::interval, last_message_at = last_message_at - $2::interval
     WHERE id = $1`,
    [matchId, interval],
  );
}

/** Fills an empty chat with "Message 1" to "Message <count>", which the API would rate-limit. */
export async function insertMessages(
  backend: Backend,
  matchId: string,
  senders: [Member, Member],
  count: number,
) {
  await backend.queryDatabase(
    `WITH counted AS (UPDATE matches SET last_sequence_number = $3 WHERE id = $1),
          marked AS (UPDATE match_members SET read_sequence_number = $3 WHERE match_id = $1)
     INSERT INTO messages (match_id, sequence_number, sender_id, client_id, text, sent_at)
     SELECT $1, number, ($2::uuid[])[number / 3 % 2 + 1], number::text, 'Message ' || number,
            now() - ($3 - number) * interval '1 minute'
     FROM generate_series(1, $3::integer) AS number`,
    [matchId, senders.map(({ id }) => id), count],
  );
}

/** Gives `member` the partners "Partner 1" to "Partner <count>", each with one message. */
export async function insertMatches(backend: Backend, member: Member, count: number) {
  await backend.queryDatabase(
    `WITH partners AS (
       SELECT number, gen_random_uuid() AS id, now() - number * interval '1 hour' AS at
       FROM generate_series(1, $1::integer) AS number
     ), new_accounts AS (
       INSERT INTO accounts (id) SELECT id FROM partners
     )
     INSERT INTO profiles (id, kind, status, has_been_live, name, tagline, industries,
                           cooperation_models, photo_ids, created_at, updated_at)
     SELECT id, 'investor', 'paused', true, 'Partner ' || number, '', '{climate}', '{}', '{}', at, at
     FROM partners`,
    [count],
  );
  await backend.queryDatabase(
    `WITH pairs AS (
       SELECT id, created_at AS at, least($1::uuid, id) || '_' || greatest($1::uuid, id) AS match_id
       FROM profiles WHERE name LIKE 'Partner %'
     ), new_matches AS (
       INSERT INTO matches (id, created_at, last_message_at, last_sequence_number)
       SELECT match_id, at, at, 1 FROM pairs
     ), new_messages AS (
       INSERT INTO messages (match_id, sequence_number, sender_id, client_id, text, sent_at)
       SELECT match_id, 1, id, '1', 'Hello', at FROM pairs
     )
     INSERT INTO match_members (match_id, profile_id, partner_id, is_seen, last_message_at)
     SELECT match_id, $1::uuid, id, true, at FROM pairs
     UNION ALL SELECT match_id, id, $1::uuid, true, at FROM pairs`,
    [member.id],
  );
}
