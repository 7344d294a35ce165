export async function messages({ table, index }) {
  await table('messages', {
    id: 'text primary key',
    clientId: 'text',
    threadUserId: 'text not null references users',
    senderId: 'text not null references users',
    text: 'text not null',
    photoKey: 'text',
    sentAt: 'text not null',
    readAt: 'text',
  });
  await index('messages', ['threadUserId', 'sentAt', 'id']);
  await index('messages', ['threadUserId', 'senderId'], { where: '"readAt" is null' });

  await table('threads', {
    userId: 'text primary key references users',
    lastMessageId: 'text not null',
    lastAt: 'text not null',
  });
  await index('threads', ['lastAt', 'userId']);
}
