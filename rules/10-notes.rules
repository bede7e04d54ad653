// Notes are private, in a shared script too.
match /users/{userId}/notes/{noteId} {
  allow read: if isUser(userId);
  allow create, update: if isOwnerWrite(userId, [
      'scriptId', 'sceneId', 'lineId', 'scriptTitle', 'sceneHeading', 'lineExcerpt',
      'note', 'action', 'want', 'stakes', 'subtext', 'emotion', 'obstacle', 'momentBefore'
    ])
    && isId(getIncoming().scriptId) && isId(getIncoming().sceneId) && isId(getIncoming().lineId)
    && isOptionalText('scriptTitle', 200) && isOptionalText('sceneHeading', 200)
    && isOptionalText('lineExcerpt', 400)
    && isOptionalText('note', 4000) && isOptionalText('action', 4000)
    && isOptionalText('want', 4000) && isOptionalText('stakes', 4000)
    && isOptionalText('subtext', 4000) && isOptionalText('emotion', 4000)
    && isOptionalText('obstacle', 4000) && isOptionalText('momentBefore', 4000);
}
