rules_version = '2';

// Anything that no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // A token outlives its account by up to an hour.
    function isActive() {
      return isSignedIn() && getData('users', request.auth.uid).status == 'active';
    }

    function getIncoming() {
      return request.resource.data;
    }

    // Every client write: by the active owner, with a server timestamp, and no other fields.
    function isOwnerWrite(ownerId, fieldNames) {
      return isUser(ownerId) && isActive()
        && getIncoming().updatedAt == request.time
        && getIncoming().get('isDeleted', false) is bool
        && getIncoming().keys().hasOnly(fieldNames.concat(['updatedAt', 'isDeleted']));
    }

    function changesOnly(fieldNames) {
      return getIncoming().diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // For documents that also hold fields of the server's, which must stay as they are.
    function isOwnerUpdate(ownerId, fieldNames) {
      return isUser(ownerId) && isActive()
        && getIncoming().updatedAt == request.time
        && changesOnly(fieldNames.concat(['updatedAt']));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(fieldName, maxLength) {
      return isText(getIncoming().get(fieldName, ''), 0, maxLength);
    }

    function isIntBetween(value, minValue, maxValue) {
      return value is int && value >= minValue && value <= maxValue;
    }

    function isMapOf(value, fieldNames) {
      return value is map && value.keys().hasOnly(fieldNames);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isIdList(value, maxCount) {
      return value is list && value.size() <= maxCount
        && value.join(',').size() <= maxCount * 129;
    }

    function isOwnMediaKey(value, kind) {
      return value is string
        && value.matches(request.auth.uid + '/' + kind + '/[A-Za-z0-9][A-Za-z0-9._-]{0,199}');
    }

    // Accounts. The server alone writes the plan and the quota.

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /quotas/{userId} {
      allow get: if isUser(userId);
    }

    match /profiles/{userId} {
      allow read: if isUser(userId) || isActive();
      allow update: if isOwnerWrite(userId, ['displayName', 'searchName', 'avatarKey'])
        && isText(getIncoming().displayName, 1, 60)
        && isText(getIncoming().searchName, 0, 240)
        && (getIncoming().avatarKey == null || isOwnMediaKey(getIncoming().avatarKey, 'avatars'));
    }

    // Scripts. The owner writes one until its upload is complete; callables do after that.

    function isScriptReader(script) {
      return isUser(script.ownerId) || (isSignedIn() && request.auth.uid in script.memberIds);
    }

    function canReadScript(scriptId) {
      return isScriptReader(getData('scripts', scriptId)) && isActive();
    }

    function isScriptUpload(scriptId, fieldNames) {
      let script = getData('scripts', scriptId);
      return !script.isUploaded
        && isOwnerWrite(script.ownerId, fieldNames.concat(['version']))
        && getIncoming().version == 1
        && getIncoming().isDeleted == false;
    }

    function isOrderKey(value) {
      return value is string && value.matches('[A-Za-z][A-Za-z0-9]{1,199}');
    }

    match /scripts/{scriptId} {
      // An interrupted upload reads its id first, to learn how far it got.
      allow get: if isSignedIn() && resource == null;
      allow read: if isScriptReader(resource.data);
      allow create: if isId(scriptId)
        && isOwnerWrite(getIncoming().ownerId, [
          'ownerId', 'troupeId', 'memberIds', 'title', 'sourceType', 'language',
          'isFirstScript', 'isUploaded', 'version', 'createdAt'
        ])
        && getIncoming().troupeId == null
        && getIncoming().memberIds == []
        && getIncoming().isFirstScript == false
        && getIncoming().isUploaded == false
        && getIncoming().isDeleted == false
        && getIncoming().version == 1
        && getIncoming().createdAt is int
        && getIncoming().sourceType in ['pdf', 'docx', 'odt', 'rtf', 'fdx', 'fountain', 'text', 'photo']
        && isText(getIncoming().title, 1, 200)
        && isText(getIncoming().language, 0, 35);

      match /characters/{characterId} {
        allow read: if canReadScript(scriptId);
        allow create, update: if isScriptUpload(scriptId, ['name'])
          && isText(getIncoming().name, 1, 100);
      }

      match /scenes/{sceneId} {
        allow read: if canReadScript(scriptId);
        allow create, update: if isScriptUpload(scriptId, ['order', 'heading'])
          && isOrderKey(getIncoming().order)
          && isText(getIncoming().heading, 1, 200);
      }

      match /lines/{lineId} {
        allow read: if canReadScript(scriptId);
        allow create, update: if isScriptUpload(scriptId, ['sceneId', 'order', 'kind', 'characterIds', 'text'])
          && isId(getIncoming().sceneId)
          && isOrderKey(getIncoming().order)
          && getIncoming().kind in ['dialogue', 'action']
          && isIdList(getIncoming().characterIds, 20)
          && isText(getIncoming().text, 1, 20000);
      }

      match /editedLines/{lineId} {
        allow read: if canReadScript(scriptId);
      }

      match /revisions/{revisionId} {
        allow read: if canReadScript(scriptId);
      }
    }

    // The parts that an actor plays. Troupe roles are written by the server.
    match /users/{userId}/roles/{scriptId} {
      allow read: if isUser(userId);
      allow create, update: if isOwnerWrite(userId, ['characterIds', 'label', 'lineCount', 'lastSceneId', 'lastOpenedAt'])
        && isIdList(getIncoming().get('characterIds', []), 500)
        && isOptionalText('label', 200)
        && getIncoming().get('lineCount', 0) is int
        && getIncoming().get('lastOpenedAt', 0) is int
        && (getIncoming().get('lastSceneId', null) == null || isId(getIncoming().lastSceneId));
    }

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

    // Progress and tests are private, in a shared script too.
    // Keeps a stale device from replacing a newer value.
    function isNotDecreased(fieldName) {
      return getIncoming().get(fieldName, 0) is number
        && (resource == null || getIncoming().get(fieldName, 0) >= resource.data.get(fieldName, 0));
    }

    function isLearnScope(scope) {
      return isMapOf(scope, ['kind', 'sceneId', 'firstLineId', 'lastLineId', 'lineIds'])
        && scope.kind in ['scene', 'lines', 'script', 'today']
        && isIdList([scope.get('sceneId', ''), scope.get('firstLineId', ''), scope.get('lastLineId', '')], 3)
        && isIdList(scope.get('lineIds', []), 500);
    }

    function isOffBookPlan(plan) {
      return plan == null || (isMapOf(plan, ['offBookDay', 'startDay', 'startPercent'])
        && plan.offBookDay is int && plan.startDay is int
        && isIntBetween(plan.startPercent, 0, 100));
    }

    function isProgressTotals(totals) {
      return totals == null || (isMapOf(totals, ['memorizedPercent', 'unstarted', 'reviews', 'latestStart'])
        && isIntBetween(totals.memorizedPercent, 0, 100)
        && isMapOf(totals.unstarted, ['lineCount', 'wordCount'])
        && isMapOf(totals.latestStart, ['day', 'lineCount'])
        && totals.reviews is list && totals.reviews.size() <= 2000);
    }

    function getLineProgressFieldNames() {
      return [
        'textHash', 'cueHash', 'isMemorized', 'isWeak', 'highScoreStreak', 'hasFailed',
        'lastScore', 'memory', 'firstDay', 'lastDay', 'practicedAt'
      ];
    }

    function isLineProgress(progress) {
      return isText(progress.textHash, 1, 16) && isText(progress.cueHash, 0, 16)
        && progress.isMemorized is bool && progress.isWeak is bool && progress.hasFailed is bool
        && progress.highScoreStreak is int && progress.firstDay is int && progress.lastDay is int
        && progress.practicedAt is number
        && (progress.lastScore == null || isIntBetween(progress.lastScore, 0, 100))
        && (progress.memory == null || (isMapOf(progress.memory, ['stability', 'difficulty', 'day'])
          && progress.memory.stability > 0 && progress.memory.difficulty >= 1
          && progress.memory.day is int));
    }

    match /users/{userId}/progress/{scriptId} {
      allow read: if isUser(userId);
      allow create, update: if isOwnerWrite(userId, [
          'method', 'hideLevel', 'scope', 'isWeakOnly', 'lastLineId', 'passageIndex', 'sceneHeading',
          'positionSavedAt', 'plan', 'planSavedAt', 'totals', 'totalsVersion'
        ])
        && getIncoming().get('method', 'words') in ['words', 'firstLetters', 'full']
        && isIntBetween(getIncoming().get('hideLevel', 0), 0, 100)
        && isLearnScope(getIncoming().get('scope', {'kind': 'script'}))
        && getIncoming().get('isWeakOnly', false) is bool
        && (getIncoming().get('lastLineId', null) == null || isId(getIncoming().lastLineId))
        && getIncoming().get('passageIndex', 0) is int
        && isOptionalText('sceneHeading', 200)
        && isOffBookPlan(getIncoming().get('plan', null))
        && isProgressTotals(getIncoming().get('totals', null))
        && isNotDecreased('positionSavedAt') && isNotDecreased('planSavedAt')
        && isNotDecreased('totalsVersion');

      match /lineProgress/{lineId} {
        allow read: if isUser(userId);
        allow create, update: if isOwnerWrite(userId, getLineProgressFieldNames())
          && isLineProgress(getIncoming())
          && isNotDecreased('practicedAt');
      }

      match /attempts/{attemptId} {
        allow read: if isUser(userId);
        allow create, update: if isOwnerWrite(userId, [
            'scope', 'label', 'lineCount', 'answerCount', 'heldCount', 'score', 'isFinished',
            'createdAt', 'savedAt'
          ])
          && isLearnScope(getIncoming().scope)
          && isText(getIncoming().label, 0, 240)
          && getIncoming().lineCount is int && getIncoming().answerCount is int
          && isIntBetween(getIncoming().heldCount, 0, getIncoming().answerCount)
          && isIntBetween(getIncoming().score, 0, 100)
          && getIncoming().isFinished is bool
          && getIncoming().createdAt is number
          && isNotDecreased('savedAt');

        match /answers/{lineId} {
          allow read: if isUser(userId);
          allow create, update: if isOwnerWrite(userId, [
              'lineText', 'cueText', 'answerText', 'input', 'score', 'isOverruled',
              'previousProgress', 'answeredAt'
            ])
            && isText(getIncoming().lineText, 1, 20000)
            && isText(getIncoming().cueText, 0, 200)
            && isText(getIncoming().answerText, 0, 20000)
            && getIncoming().input in ['spoken', 'typed']
            && isIntBetween(getIncoming().score, 0, 100)
            && getIncoming().isOverruled is bool
            && (getIncoming().previousProgress == null
              || (isMapOf(getIncoming().previousProgress, getLineProgressFieldNames())
                && isLineProgress(getIncoming().previousProgress)))
            && isNotDecreased('answeredAt');
        }
      }
    }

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

    match /users/{userId}/routineLogs/{logId} {
      allow read: if isUser(userId);
      allow create, update: if isOwnerWrite(userId, ['routineId', 'date', 'utcOffsetMinutes'])
        && isId(getIncoming().routineId)
        && getIncoming().date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && logId == getIncoming().date + '_' + getIncoming().routineId
        && getIncoming().utcOffsetMinutes is int
        && math.abs(getIncoming().utcOffsetMinutes) <= 14 * 60;
    }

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

    // Posts, follows, blocks, hides and reports.

    function hasBlocked(blockerId, blockedId) {
      let path = /databases/$(database)/documents/blocks/$(blockerId + '_' + blockedId);
      return exists(path) && !get(path).data.get('isDeleted', false);
    }

    // The other account is active, and neither user has blocked the other.
    function isReachable(userId) {
      return getData('users', userId).status == 'active'
        && !hasBlocked(userId, request.auth.uid)
        && !hasBlocked(request.auth.uid, userId);
    }

    // Triggers count the writes. functions/src/shared/rateLimit.ts has the same function.
    function isRateLimited(collection) {
      let path = /databases/$(database)/documents/users/$(request.auth.uid)/rateLimits/$(collection);
      return exists(path) && get(path).data.isExhausted
        && request.time.toMillis() < get(path).data.windowEndsAt;
    }

    function isContactOf(userId) {
      return getData('follows', request.auth.uid + '_' + userId).status == 'accepted';
    }

    // functions/src/feed/relationships.ts decides the same for timelines and signed URLs.
    function isPostAudience(post) {
      return post.status == 'live' && post.isDeleted == false
        && (post.visibility == 'public' || (post.visibility == 'contacts' && isContactOf(post.authorId)))
        && isReachable(post.authorId);
    }

    // The author writes a post; the server adds status, publishedAt and reportOutcome.
    match /posts/{postId} {
      function hasValidContent() {
        return getIncoming().visibility in ['private', 'contacts', 'public']
          && getIncoming().isUploaded is bool
          && getIncoming().isDeleted is bool
          && isText(getIncoming().caption, 0, getIncoming().isDeleted ? 0 : 500);
      }

      function narrowsAudience() {
        return (getIncoming().isDeleted && !resource.data.isDeleted)
          || (getIncoming().visibility == 'private' && resource.data.visibility != 'private')
          || (getIncoming().visibility == 'contacts' && resource.data.visibility == 'public');
      }

      allow read: if isActive() && (isUser(resource.data.authorId) || isPostAudience(resource.data));
      allow create: if isId(postId) && hasValidContent()
        && isOwnerWrite(getIncoming().authorId, [
          'authorId', 'kind', 'mediaKey', 'aspectRatio', 'caption', 'visibility', 'isUploaded', 'createdAt'
        ])
        && getIncoming().kind in ['clip', 'photo']
        && getIncoming().mediaKey.matches(request.auth.uid + '/posts/' + postId + '[.](jpg|mp4)')
        && getIncoming().aspectRatio > 0.001 && getIncoming().aspectRatio < 1000
        && getIncoming().createdAt is int
        && !isRateLimited('posts');
      allow update: if isOwnerUpdate(resource.data.authorId, ['caption', 'visibility', 'isUploaded', 'isDeleted'])
        && hasValidContent()
        && (getIncoming().isDeleted || !resource.data.isDeleted)
        && (narrowsAudience() || !isRateLimited('posts'));
    }

    match /users/{userId}/timeline/{postId} {
      allow read: if isUser(userId) && isActive();
    }

    // The follower writes a follow or its tombstone; the server accepts it and deletes it.
    match /follows/{followId} {
      function keepsAcceptance() {
        return resource != null && resource.data.get('status', 'pending') == 'accepted'
          && getIncoming().status == 'accepted' && !getIncoming().isDeleted;
      }

      function isUnfollow() {
        return resource != null && getIncoming().isDeleted;
      }

      allow get: if isSignedIn() && resource == null && request.auth.uid in followId.split('_');
      allow read: if isActive() && (isUser(resource.data.followerId) || isUser(resource.data.followeeId));
      allow create, update: if isOwnerWrite(getIncoming().followerId, ['followerId', 'followeeId', 'createdAt', 'status'])
        && isId(getIncoming().followeeId) && !isUser(getIncoming().followeeId)
        && followId == request.auth.uid + '_' + getIncoming().followeeId
        && getIncoming().createdAt is int
        && (getIncoming().get('status', 'pending') == 'pending' || keepsAcceptance())
        && (getIncoming().isDeleted || isReachable(getIncoming().followeeId))
        && (isUnfollow() || !isRateLimited('follows'));
    }

    // The blocked user is not told.
    match /blocks/{blockId} {
      function isNewBlock() {
        return !getIncoming().isDeleted && (resource == null || resource.data.isDeleted);
      }

      allow read: if isUser(resource.data.blockerId);
      allow create, update: if isOwnerWrite(getIncoming().blockerId, ['blockerId', 'blockedId'])
        && !isUser(getIncoming().blockedId)
        && blockId == request.auth.uid + '_' + getIncoming().blockedId
        && getData('users', getIncoming().blockedId).status == 'active'
        && (isNewBlock() || !isRateLimited('blocks'));
    }

    match /users/{userId}/hides/{hiddenId} {
      allow read: if isUser(userId);
      allow create, update: if isId(hiddenId) && isOwnerWrite(userId, ['profileId'])
        && (getIncoming().profileId == null
          || (getIncoming().profileId == hiddenId && getData('users', hiddenId).status == 'active'));
    }

    // The reporter writes a report; the server adds its status and a copy of the target.
    match /reports/{reportId} {
      function isNewReport(kind, idFieldNames, targetId) {
        return getIncoming().kind == kind
          && reportId == request.auth.uid + '.' + targetId
          && isOwnerWrite(getIncoming().reporterId, idFieldNames.concat(['reporterId', 'kind', 'reason']));
      }

      function isPostReport(report) {
        return isNewReport('post', ['postId'], 'posts.' + report.postId)
          && !isUser(getData('posts', report.postId).authorId)
          && isPostAudience(getData('posts', report.postId));
      }

      function isCommentAudience(comment) {
        return request.auth.uid in comment.audienceIds && !isUser(comment.authorId);
      }

      function isCommentReport(report) {
        return isNewReport('comment', ['scriptId', 'commentId'], 'scripts.' + report.scriptId + '.comments.' + report.commentId)
          && canReadScript(report.scriptId)
          && isCommentAudience(get(/databases/$(database)/documents/scripts/$(report.scriptId)/comments/$(report.commentId)).data);
      }

      function isProfileReport(report) {
        return isNewReport('profile', ['profileId'], 'profiles.' + report.profileId)
          && !isUser(report.profileId)
          && getData('users', report.profileId).status == 'active';
      }

      function hasValidReason() {
        return getIncoming().reason in ['confidential', 'harassment', 'sexual', 'violence', 'spam', 'other'];
      }

      allow read: if isUser(resource.data.reporterId);
      allow create: if hasValidReason()
        && (isPostReport(getIncoming()) || isCommentReport(getIncoming()) || isProfileReport(getIncoming()));
      allow update: if hasValidReason() && isOwnerUpdate(resource.data.reporterId, ['reason']);
    }
  }
}
