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

  allow read: if isActive() && (isUser(resource.data.authorId) || isPostAudience(resource.data));
  allow create: if isId(postId) && hasValidContent()
    && isOwnerWrite(getIncoming().authorId, [
      'authorId', 'kind', 'mediaKey', 'aspectRatio', 'caption', 'visibility', 'isUploaded', 'createdAt'
    ])
    && getIncoming().kind in ['clip', 'photo']
    && getIncoming().mediaKey.matches(request.auth.uid + '/posts/' + postId + '[.](jpg|mp4)')
    && getIncoming().aspectRatio > 0.001 && getIncoming().aspectRatio < 1000
    && getIncoming().createdAt is int;
  allow update: if isOwnerUpdate(resource.data.authorId, ['caption', 'visibility', 'isUploaded', 'isDeleted'])
    && hasValidContent()
    && (getIncoming().isDeleted || !resource.data.isDeleted);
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

  allow get: if isSignedIn() && resource == null && request.auth.uid in followId.split('_');
  allow read: if isActive() && (isUser(resource.data.followerId) || isUser(resource.data.followeeId));
  allow create, update: if isOwnerWrite(getIncoming().followerId, ['followerId', 'followeeId', 'createdAt', 'status'])
    && isId(getIncoming().followeeId) && !isUser(getIncoming().followeeId)
    && followId == request.auth.uid + '_' + getIncoming().followeeId
    && getIncoming().createdAt is int
    && (getIncoming().get('status', 'pending') == 'pending' || keepsAcceptance())
    && (getIncoming().isDeleted || isReachable(getIncoming().followeeId));
}

// The blocked user is not told.
match /blocks/{blockId} {
  allow read: if isUser(resource.data.blockerId);
  allow create, update: if isOwnerWrite(getIncoming().blockerId, ['blockerId', 'blockedId'])
    && !isUser(getIncoming().blockedId)
    && blockId == request.auth.uid + '_' + getIncoming().blockedId
    && getData('users', getIncoming().blockedId).status == 'active';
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
