// Analyses and advice are paid features, so only the server writes them.
match /users/{userId}/progress/{scriptId} {
  match /analyses/{lineId} {
    allow read: if isUser(userId);
  }

  match /advice/{attemptId} {
    allow read: if isUser(userId);
  }

  match /discardedReadings/{lineId} {
    allow read: if isUser(userId);
    allow create, update: if isOwnerWrite(userId, ['actions'])
      && getIncoming().actions is list && getIncoming().actions.size() <= 3
      && isText(getIncoming().actions.join(''), 0, 300);
  }
}
