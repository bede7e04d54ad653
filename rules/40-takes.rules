// Takes are private, in a shared script too, and outlive their script.
function isTake(take) {
  return isId(take.scriptId) && (take.sceneId == null || isId(take.sceneId))
    && isText(take.scriptTitle, 0, 200) && isText(take.sceneHeading, 0, 200)
    && isText(take.roleName, 0, 200) && isText(take.note, 0, 500)
    && isOwnMediaKey(take.mediaKey, 'takes')
    && take.isPortrait is bool && take.isUploaded is bool && take.isKept is bool
    && take.number is int && take.sizeBytes is int && take.createdAt is int
    && (take.discardedAt == null || take.discardedAt is int)
    && take.durationMs is int && take.trimStartMs is int && take.trimEndMs is int
    && 0 <= take.trimStartMs && take.trimStartMs < take.trimEndMs
    && take.trimEndMs <= take.durationMs;
}

match /users/{userId}/takes/{takeId} {
  allow read: if isUser(userId);
  allow create, update: if isOwnerWrite(userId, [
      'scriptId', 'sceneId', 'scriptTitle', 'sceneHeading', 'roleName', 'isPortrait',
      'number', 'mediaKey', 'isUploaded', 'sizeBytes', 'durationMs', 'trimStartMs',
      'trimEndMs', 'isKept', 'note', 'createdAt', 'discardedAt'
    ])
    && isTake(getIncoming());
}
