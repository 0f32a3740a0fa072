export { ConnectedOfflineBanner } from './ConnectedOfflineBanner';
export { MatchNotice } from './MatchNotice';
export { WaitingDialog } from './WaitingDialog';
