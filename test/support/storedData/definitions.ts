import { z } from 'zod';
import * as account from '../../../src/services/account/accountRecords';
import * as analysis from '../../../src/services/analysis/analysisCollections';
import {
  defineCall,
  handledCallsDefinition,
} from '../../../src/services/calls/callCollections';
import * as feed from '../../../src/services/feed/feedQueries';
import * as progress from '../../../src/services/learning/progressCollections';
import * as listen from '../../../src/services/listen/listenValues';
import { defineNotes } from '../../../src/services/notes/notes';
import * as recording from '../../../src/services/recording/recordingCollections';
import * as rehearsal from '../../../src/services/rehearsal/rehearsalValues';
import * as scripts from '../../../src/services/scripts/scriptCollections';
import { defineTakes } from '../../../src/services/tape/takes';
import * as training from '../../../src/services/training/routineLogs';
import { defineComments } from '../../../src/services/troupes/comments';
import { defineReadMarkers } from '../../../src/services/troupes/commentThreads';
import * as notices from '../../../src/services/troupes/conflictNotices';
import * as troupes from '../../../src/services/troupes/troupeCollections';
import { defineCharacterVoices } from '../../../src/services/voices/characterVoices';
import {
  exportPreferencesSchema,
  tapePreferencesSchema,
} from '../../../src/types/take';

export function listCollections({ userId, partnerId, scriptId, troupeId }) {
  return [
    ...[
      account.defineAccountCollection,
      account.defineQuotaCollection,
      account.defineProfileCollection,
      scripts.defineOwnedScripts,
      scripts.defineSharedScripts,
      scripts.defineRoles,
      progress.defineSummaries,
      progress.defineLineProgress,
      progress.defineAttempts,
      analysis.defineAnalyses,
      analysis.defineAdvice,
      analysis.defineDiscardedReadings,
      feed.defineOwnPosts,
      feed.defineBlocks,
      feed.defineHides,
      troupes.defineTroupes,
      notices.defineConflictRevisions,
      notices.defineDismissedNotices,
      training.defineRoutineLogs,
      defineComments,
      defineReadMarkers,
      defineNotes,
      defineTakes,
      defineCharacterVoices,
    ].map(defineCollection => defineCollection(userId, scriptId)),
    ...Object.values(scripts.defineScriptContent(scriptId)),
    progress.defineAnswers(userId, scriptId, 'attempt'),
    recording.defineRecordings(scriptId, userId),
    recording.defineRecordingShares(scriptId),
    troupes.defineCastings(scriptId),
    troupes.defineMemberships(troupeId),
    feed.defineFollow(userId, partnerId),
    defineCall(troupeId),
  ];
}

/** For a value whose schema is private to its hook. */
function defineUntypedValue(key) {
  return { key, schema: z.looseObject({}) };
}

/** The values that screens store, each with sample fields. */
export function listLocalValues({ scriptId, troupeId }) {
  return [
    [listen.listenPreferencesDefinition, { rate: 1.25 }],
    [listen.defineListenBookmark(scriptId), { position: null }],
    [rehearsal.rehearsePreferencesDefinition, { advanceMode: 'tap' }],
    [rehearsal.onlineRecognitionConsentDefinition, { isAllowed: true }],
    [rehearsal.defineHolds(scriptId), { lineIds: ['l4'] }],
    [
      rehearsal.defineLineTimings(scriptId),
      { l4: { durationMs: 2400, textLength: 35 } },
    ],
    [training.trainingPreferences, { readsAloud: false }],
    [handledCallsDefinition, { callIdsByTroupeId: { [troupeId]: 'call' } }],
    [
      { key: 'tape/preferences', schema: tapePreferencesSchema },
      { facing: 'back' },
    ],
    [
      { key: 'tape/exportPreferences', schema: exportPreferencesSchema },
      { isJoined: true },
    ],
    [defineUntypedValue('pastedText'), { text: 'ANA: A pasted line.' }],
    [
      defineUntypedValue('learning/answerDraft'),
      { lineKey: 'l7', text: 'He is my' },
    ],
    [
      defineUntypedValue('learning/testPreferences'),
      { input: 'typed', holdsForPauses: true },
    ],
    [defineUntypedValue('starterOffer'), { isAnswered: true }],
  ];
}
