// Cue recordings. Their author writes them; the troupe reads them while the author shares them.

function isSharingRecordings(scriptId, authorId) {
  let script = getData('scripts', scriptId);
  return (authorId == script.ownerId || authorId in script.memberIds)
    && get(/databases/$(database)/documents/scripts/$(scriptId)/recordingShares/$(authorId)).data.isShared;
}

function canRecordScript(scriptId) {
  return canReadScript(scriptId) && !getData('scripts', scriptId).isDeleted;
}

function isOwnRecordingKey(value, scriptId) {
  return isOwnMediaKey(value, 'recordings')
    && value.split('/')[2].split('[.]')[0] == scriptId;
}

function isRecordingTime(value) {
  return isIntBetween(value, 0, 3600000);
}

match /scripts/{scriptId}/recordings/{recordingId} {
  // A write reads its id first, to compare recordedAt.
  allow get: if isSignedIn() && recordingId.matches(request.auth.uid + '_.+') && resource == null;
  allow read: if isUser(resource.data.authorId)
    || (canReadScript(scriptId) && isSharingRecordings(scriptId, resource.data.authorId));
  allow create, update: if canRecordScript(scriptId)
    && isOwnerWrite(getIncoming().authorId, [
      'authorId', 'lineId', 'readerName', 'mediaKey', 'uploadedKey',
      'startMs', 'durationMs', 'textHash', 'recordedAt'
    ])
    && (resource == null || isUser(resource.data.authorId))
    && isId(getIncoming().lineId)
    && recordingId == request.auth.uid + '_' + getIncoming().lineId
    && (getIncoming().readerName == null || isText(getIncoming().readerName, 1, 60))
    && isOwnRecordingKey(getIncoming().mediaKey, scriptId)
    && (getIncoming().uploadedKey == null || isOwnRecordingKey(getIncoming().uploadedKey, scriptId))
    && isRecordingTime(getIncoming().startMs)
    && isRecordingTime(getIncoming().durationMs)
    && isText(getIncoming().textHash, 1, 64)
    && getIncoming().recordedAt is int;
}

match /scripts/{scriptId}/recordingShares/{authorId} {
  allow read: if canReadScript(scriptId);
  allow create, update: if canRecordScript(scriptId)
    && isOwnerWrite(authorId, ['authorId', 'isShared'])
    && getIncoming().authorId == authorId
    && getIncoming().isShared is bool;
}
