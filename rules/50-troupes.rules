// Troupes. The server alone writes them and their memberships.

function isTroupeMember(troupeId) {
  return isActive() && request.auth.uid in getData('troupes', troupeId).memberIds;
}

match /troupes/{troupeId} {
  allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;

  match /memberships/{userId} {
    allow read: if isTroupeMember(troupeId);
  }
}

match /scripts/{scriptId}/castings/{userId} {
  allow read: if canReadScript(scriptId);
  allow create, update: if isOwnerWrite(userId, ['userId', 'characterIds'])
    && canReadScript(scriptId)
    && getIncoming().userId == userId
    && isIdList(getIncoming().characterIds, 500);
}

// The author writes a comment; the server adds audienceIds, status and publishedAt.
match /scripts/{scriptId}/comments/{commentId} {
  allow get: if canReadScript(scriptId) && isUser(resource.data.authorId);
  allow read: if canReadScript(scriptId) && request.auth.uid in resource.data.audienceIds;
  allow create: if isId(commentId) && canReadScript(scriptId)
    && isOwnerWrite(getIncoming().authorId, ['scriptId', 'lineId', 'troupeId', 'authorId', 'body', 'createdAt'])
    && getIncoming().scriptId == scriptId
    && isId(getIncoming().troupeId)
    && getIncoming().troupeId == getData('scripts', scriptId).troupeId
    && isId(getIncoming().lineId)
    && isText(getIncoming().body, 1, 1000)
    && getIncoming().createdAt is int;
  // An update is a retry of the creation, or a deletion.
  allow update: if isOwnerUpdate(resource.data.authorId, ['isDeleted', 'body'])
    && (changesOnly(['updatedAt']) || (getIncoming().isDeleted == true && getIncoming().body == ''));
}

match /users/{userId}/readMarkers/{threadId} {
  allow read: if isUser(userId);
  allow create, update: if isOwnerWrite(userId, ['readUntil']) && getIncoming().readUntil is int;
}

// One document for each "Line updated" notice that the user has dismissed.
match /users/{userId}/dismissedNotices/{revisionId} {
  allow read: if isUser(userId);
  allow create, update: if isOwnerWrite(userId, []);
}
