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
