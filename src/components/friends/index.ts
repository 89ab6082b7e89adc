// What other features reuse.
export * from './AddEveryoneButton';
export * from './CodeField';
export * from './InviteCard';
export * from './JoinByCode';
export * from './LinkQr';
export * from './PersonRow';
export * from './PersonSheet';
export * from './RecipientPicker';
export * from './SendToFriendSheet';
export * from './WaitingInviteNotice';
