match /users/{userId}/routineLogs/{logId} {
  allow read: if isUser(userId);
  allow create, update: if isOwnerWrite(userId, ['routineId', 'date', 'utcOffsetMinutes'])
    && isId(getIncoming().routineId)
    && getIncoming().date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
    && logId == getIncoming().date + '_' + getIncoming().routineId
    && getIncoming().utcOffsetMinutes is int
    && math.abs(getIncoming().utcOffsetMinutes) <= 14 * 60;
}
