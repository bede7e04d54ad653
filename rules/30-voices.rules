// Each user casts the voices of a script privately, in a shared script too.
match /users/{userId}/voices/{voiceId} {
  allow read: if isUser(userId);
  allow create, update: if isOwnerWrite(userId, [
      'scriptId', 'characterId', 'voiceType', 'voiceMemberId', 'syntheticVoiceId'
    ])
    && isId(getIncoming().scriptId) && isId(getIncoming().characterId)
    && voiceId == getIncoming().scriptId + '_' + getIncoming().characterId
    && getIncoming().voiceType in ['own', 'member', 'synthetic', 'neutral', 'live']
    && (getIncoming().voiceType == 'member'
      ? isId(getIncoming().voiceMemberId)
      : getIncoming().voiceMemberId == null)
    && getIncoming().syntheticVoiceId in ['lowMale', 'highMale', 'lowFemale', 'highFemale'];
}
