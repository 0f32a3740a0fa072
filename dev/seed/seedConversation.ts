import { on, once } from 'node:events';
import { WebSocket } from 'ws';
import type { ClientFrame, Match, ServerFrame, SwipeResult } from '../../src/api/generated/schema';
import { queryDatabase } from '../stack/database';
import type { Conversation } from './conversations';
import type { SeedAccount } from './seedAccount';

const MESSAGE_INTERVAL = '4 minutes';

/** The API has no way to set a time, so the messages and their match are back-dated in SQL. */
const BACKDATE_SQL = `
  WITH updated_match AS (
    UPDATE matches
    SET last_message_at = now() - $2::interval,
        created_at = now() - $2::interval - last_sequence_number * $3::interval
    WHERE id = $1
    RETURNING created_at, last_message_at
  ), updated_messages AS (
    UPDATE messages SET sent_at = updated_match.created_at + sequence_number * $3::interval
    FROM updated_match WHERE match_id = $1
  )
  UPDATE match_members SET last_message_at = updated_match.last_message_at
  FROM updated_match WHERE match_id = $1`;

export function likeAccount(sender: SeedAccount, target: SeedAccount): Promise<SwipeResult> {
  return sender.api.request('POST', '/swipes', { toId: target.userId, decision: 'like' });
}

async function readMessages(
  reader: SeedAccount,
  matchId: string,
  sequenceNumber: number,
): Promise<void> {
  const match = await reader.api.request<Match>('GET', `/matches/${matchId}`);
  // The server confirms only a read position that advances.
  if (match.readSequenceNumber >= sequenceNumber) {
    return;
  }
  const socket = new WebSocket(`${reader.api.apiUrl}/ws`, {
    headers: { Authorization: `Bearer ${reader.accessToken}` },
  });
  await once(socket, 'open');
  socket.send(
    JSON.stringify({
      type: 'message.read',
      data: { matchId, sequenceNumber },
    } satisfies ClientFrame),
  );
  for await (const [payload] of on(socket, 'message', { close: ['close'] })) {
    const frame = JSON.parse(String(payload)) as ServerFrame;
    if (frame.type === 'message.read' && frame.data.readerId === reader.userId) {
      socket.close();
    }
  }
}

/** Matches the two accounts, and sends the messages of `conversation` that are not stored yet. */
export async function seedConversation(
  databaseUrl: string,
  accounts: { login: SeedAccount; partner: SeedAccount },
  { messages, ageHours, unreadCount = 0 }: Conversation,
): Promise<void> {
  const { login, partner } = accounts;
  await likeAccount(login, partner);
  const { match } = await likeAccount(partner, login);
  if (!match) {
    throw new Error(`Mutual likes of ${login.userId} and ${partner.userId} made no match.`);
  }
  for (const [sender, text] of messages.slice(match.lastMessage?.sequenceNumber ?? 0)) {
    await accounts[sender].api.sendMessage(match.id, text);
  }
  await readMessages(login, match.id, messages.length - unreadCount);
  await readMessages(partner, match.id, messages.length);
  await queryDatabase(databaseUrl, BACKDATE_SQL, [match.id, `${ageHours} hours`, MESSAGE_INTERVAL]);
}
