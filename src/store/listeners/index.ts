import { addAccountListeners } from './account';
import { addChatListeners } from './chats';
import { addCommunityListeners } from './communities';
import { addDiscoveryListeners } from './discovery';
import { addLifecycleListeners } from './lifecycle';
import type { StartListening } from './listen';
import { addMatchListeners } from './matches';
import { addOutboxListeners } from './outbox';
import { addWriteQueueListeners } from './writeQueue';

export function addListeners(startListening: StartListening): void {
  addLifecycleListeners(startListening);
  addAccountListeners(startListening);
  addCommunityListeners(startListening);
  addWriteQueueListeners(startListening);
  addDiscoveryListeners(startListening);
  addMatchListeners(startListening);
  addChatListeners(startListening);
  addOutboxListeners(startListening);
}
