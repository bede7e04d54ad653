// Calls. The server alone writes a call, and deletes a participant's documents when they leave.

match /troupes/{troupeId}/calls/{documentId} {
  function isInCall(userId) {
    return userId in get(/databases/$(database)/documents/troupes/$(troupeId)/calls/$(documentId)).data.participants;
  }

  function isCallPosition(position) {
    return position.keys().hasOnly(['scriptId', 'lineId', 'sequence'])
      && isId(position.scriptId)
      && (position.lineId == null || isId(position.lineId))
      && position.sequence is int && position.sequence < 1000000000;
  }

  allow read: if isTroupeMember(troupeId);

  match /presences/{userId} {
    allow read: if isTroupeMember(troupeId);
    allow create, update: if isOwnerWrite(userId, ['isMuted', 'isSendingVideo', 'position'])
      && isTroupeMember(troupeId) && isInCall(userId)
      && getIncoming().isMuted is bool
      && getIncoming().isSendingVideo is bool
      && (getIncoming().position == null || isCallPosition(getIncoming().position));
  }

  match /signals/{signalId} {
    allow read: if isUser(resource.data.recipientId) && isTroupeMember(troupeId);
    allow create, update: if isOwnerWrite(getIncoming().senderId, [
        'senderId', 'senderPeerId', 'recipientId', 'recipientPeerId', 'attempt', 'sdp', 'candidates'
      ])
      && signalId == getIncoming().senderId + ':' + getIncoming().recipientId
      && getIncoming().senderId != getIncoming().recipientId
      && isTroupeMember(troupeId)
      && isInCall(getIncoming().senderId) && isInCall(getIncoming().recipientId)
      && isId(getIncoming().senderPeerId) && isId(getIncoming().recipientPeerId)
      && getIncoming().attempt is int
      && isText(getIncoming().sdp, 1, 65536)
      && getIncoming().candidates is list && getIncoming().candidates.size() <= 100;
  }
}
