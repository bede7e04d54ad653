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
